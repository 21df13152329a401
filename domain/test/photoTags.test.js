import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPhotoTags } from '../photos/photoTags.js';

const DEVICE_TAGS = { takenAt: '2026-03-05T15:00:00.000Z', lat: 9.55, lng: -69.2 };
const now = Date.parse(DEVICE_TAGS.takenAt);
const capture = {
  source: 'gallery',
  now,
  timeZone: 'America/Bogota',
  fix: { lat: 9.55, lng: -69.2, accuracyM: 4, timestamp: now },
};
const HEMISPHERES = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
const POSITION_FORMS = {
  Android: { GPSLatitude: -21.5, GPSLongitude: -46.25 },
  iOS: { GPSLatitude: 21.5, GPSLongitude: 46.25 },
  'a file': { GPSLatitude: [21, 30, 0], GPSLongitude: [46, 15, 0] },
};

for (const [origin, tags] of Object.entries(POSITION_FORMS)) {
  test(`a gallery photo keeps its own position and time, as ${origin} reports them`, () => {
    const exif = { ...HEMISPHERES, ...tags, DateTimeOriginal: '2026:03:02 21:30:15' };
    assert.deepEqual(getPhotoTags(exif, capture), { takenAt: '2026-03-03T02:30:15.000Z', lat: -21.5, lng: -46.25 });
  });
}

test('an EXIF offset overrides the time zone of the farm', () => {
  const exif = { DateTimeOriginal: '2026:03:02 08:00:00', OffsetTimeOriginal: '-03:00' };
  assert.equal(getPhotoTags(exif, capture).takenAt, '2026-03-02T11:00:00.000Z');
});

test('missing, zero and malformed tags give way to those of the device', () => {
  const defectiveTags = [
    {},
    { GPSLatitude: 0, GPSLongitude: 0, DateTimeOriginal: '0000:00:00 00:00:00' },
    { ...HEMISPHERES, GPSLatitude: [0, 0, 0], GPSLongitude: [0, 0, 0], DateTimeOriginal: '2026:02:30 10:00:00' },
    { GPSLatitude: [NaN, NaN, NaN], GPSLongitude: 12, DateTimeOriginal: '    :  :     :  :  ' },
  ];
  for (const exif of defectiveTags) {
    assert.deepEqual(getPhotoTags(exif, capture), DEVICE_TAGS);
    assert.deepEqual(getPhotoTags(exif, { ...capture, fix: null }), { ...DEVICE_TAGS, lat: null, lng: null });
  }
});

test('a camera photo takes the fresh position and the time of the device', () => {
  const exif = { ...POSITION_FORMS.Android, DateTimeOriginal: '2020:01:01 00:00:00' };
  assert.deepEqual(getPhotoTags(exif, { ...capture, source: 'camera' }), DEVICE_TAGS);
  assert.equal(getPhotoTags(exif, { ...capture, source: 'camera', now: now + 61_000 }).lat, null);
});
