import { roundTo, sumBy } from '../numbers.js';
import { compareValues } from '../text.js';

const IRRIGATION_PRIORITIES = ['high', 'medium'];

export const sumAreaHa = (fields) => roundTo(sumBy(fields, (field) => field.areaHa));

/** The fields that need water: high priority before medium, and within each the oldest reading first. */
export function listFieldsToIrrigate(fields) {
  const getRank = (field) => IRRIGATION_PRIORITIES.indexOf(field.irrigationPriority);
  const getReadingTime = (field) => field.summary.lastWaterStress.at;
  return fields
    .filter((field) => getRank(field) >= 0)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || compareValues(getReadingTime(first), getReadingTime(second)),
    );
}
