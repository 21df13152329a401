import { computeFrontProgress } from '../harvest/frontProgress.js';
import { compareValues } from '../text.js';

/** The progress of `field` on the open front that received its latest delivery; null when it is in no open front. */
export function findOpenFrontProgress(field, today) {
  const progresses = field.summary.openFronts
    .map(({ frontId }) => computeFrontProgress({ id: frontId, status: 'open' }, [field], today).fields[0])
    .sort((first, second) => compareValues(first.lastDeliveryDate ?? '', second.lastDeliveryDate ?? ''));
  return progresses.at(-1) ?? null;
}
