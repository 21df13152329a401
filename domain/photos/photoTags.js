import { toInstant } from '../dates.js';
import { getFreshFix, hasCoordinates } from '../positions/fixes.js';
import { instantSchema } from '../records/schemaParts.js';

const EXIF_DATE_TIME = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;

/** `value` is signed degrees on Android, unsigned degrees on iOS, and [degrees, minutes, seconds] in a file. */
function parseCoordinate(value, hemisphere) {
  const degrees = Array.isArray(value) ? value.reduce((sum, part, index) => sum + part / 60 ** index, 0) : value;
  if (!Number.isFinite(degrees)) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

function parseExifPosition(exif) {
  const position = {
    lat: parseCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef),
    lng: parseCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef),
  };
  return hasCoordinates(position) ? position : null;
}

/** A time without an offset is read in `timeZone`. Cameras without a clock write zeros, which give null. */
function parseExifInstant({ DateTimeOriginal, OffsetTimeOriginal }, timeZone) {
  const [, year, month, day, time] = EXIF_DATE_TIME.exec(DateTimeOriginal) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!instantSchema.safeParse(`${date}T${time}Z`).success) return null;
  return instantSchema.safeParse(`${date}T${time}${OffsetTimeOriginal}`).data ?? toInstant(date, time, timeZone);
}

/**
 * Returns `{takenAt, lat, lng}`. A photo whose `source` is 'camera' takes the device's `fix` and `now`; one from the
 * 'gallery' takes its own EXIF position and time where it has them.
 */
export function getPhotoTags(exif, { source, fix, now, timeZone }) {
  const ownTags = source === 'gallery' ? exif : {};
  const position = parseExifPosition(ownTags) ?? getFreshFix(fix, now);
  return {
    takenAt: parseExifInstant(ownTags, timeZone) ?? new Date(now).toISOString(),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}
