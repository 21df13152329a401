import { groupBy } from '../collections.js';
import { getLocalDate } from '../dates.js';
import { getIncidencePct, getNymphsPerStem } from '../inspections/findings.js';
import { compareValues } from '../text.js';

export const TREND_PERIOD_DAYS = 365;

/** Returns the candelilla samples of `inspections` in time order. `adultsPerTrap` is null where no trap was read. */
export const listCandelillaSamples = (inspections) =>
  inspections
    .filter(({ candelilla }) => candelilla)
    .sort((first, second) => compareValues(first.at, second.at) || compareValues(first.id, second.id))
    .map(({ at, candelilla }) => ({
      at,
      incidencePct: getIncidencePct(candelilla),
      nymphsPerStem: getNymphsPerStem(candelilla),
      adultsPerTrap: candelilla.adultsPerTrap,
    }));

/**
 * Returns, in order, the farm days on which work began on an application task. Tasks that applied only herbicides,
 * fertilisers or amendments are left out: insecticides and biological controls have the category `other`.
 */
export function listControlDates({ tasks, inputs, products, timeZone }) {
  const controlProductIds = new Set(products.filter(({ category }) => category === 'other').map(({ id }) => id));
  const inputsByTaskId = groupBy(inputs, (input) => input.taskId);
  const isControl = ({ id, type }) =>
    type === 'application' &&
    (inputsByTaskId.get(id)?.some(({ productId }) => controlProductIds.has(productId)) ?? true);
  const getStartDate = ({ summary, completedAt }) =>
    summary.progressDays[0]?.date ?? (completedAt && getLocalDate(completedAt, timeZone));
  return [...new Set(tasks.filter(isControl).map(getStartDate).filter(Boolean))].sort();
}
