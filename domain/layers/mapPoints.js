import { indexById } from '../collections.js';
import { addDaysToDate, toInstant } from '../dates.js';

export const POINT_PERIOD_DAYS = 30;

/** The instant at which the first farm day of the period begins. The period includes `today`. */
export const getPointPeriodStart = (today, timeZone) =>
  toInstant(addDaysToDate(today, 1 - POINT_PERIOD_DAYS), '00:00', timeZone);

export const selectRecentlyInspected = (fields, periodStart) =>
  fields.filter(({ lastInspectionAt }) => (lastInspectionAt ?? '') >= periodStart);

/**
 * Returns `{kind, position, inspectionId, photoId}` for the last inspection of each of `fields`, then for the other
 * `inspections`, then for `photos`. Records without a position are left out.
 */
export function listMapPoints({ fields, inspections = [], photos = [] }) {
  const allInspections = [...fields.map((field) => field.summary.lastInspection), ...inspections];
  const inspectionsById = indexById(allInspections);
  const toPoints = ({ lat, lng }, properties) => (lat === null ? [] : [{ ...properties, position: [lng, lat] }]);
  return [
    ...[...inspectionsById].flatMap(([inspectionId, inspection]) =>
      toPoints(inspection, { kind: 'inspection', inspectionId }),
    ),
    ...photos.flatMap((photo) =>
      toPoints(photo, { kind: 'photo', inspectionId: photo.inspectionId, photoId: photo.id }),
    ),
  ];
}
