import { computeFrontProgress } from '../harvest/frontProgress.js';
import { findLastCutResult } from '../harvest/seasonResults.js';
import { compareValues } from '../text.js';

/** The t/ha of the latest finished cut, or null. A cut in progress would read as a poor yield. */
export const findLastYield = (field, today) => findLastCutResult(field, today)?.tPerHa ?? null;

/** The progress of `field` on the open front that received its latest delivery; null when it is in no open front. */
export function findOpenFrontProgress(field, today) {
  const progresses = field.summary.openFronts
    .map(({ frontId }) => computeFrontProgress({ id: frontId, status: 'open' }, [field], today).fields[0])
    .sort((first, second) => compareValues(first.lastDeliveryDate ?? '', second.lastDeliveryDate ?? ''));
  return progresses.at(-1) ?? null;
}
