import { groupBy } from '../collections.js';
import { sumAreaHa } from '../fields/fieldLists.js';
import { computeFrontProgress } from '../harvest/frontProgress.js';
import { listCutResults } from '../harvest/seasonResults.js';
import { compareValues, normalizeName } from '../text.js';

/** Registers write one variety as 'CP 72-2086', 'CP72-2086' and 'cp722086'. */
export const getVarietyKey = (variety) => normalizeName(variety).replace(/[\s-]/g, '');

/** Returns the varieties of `fields`, largest area first, each in the spelling that covers the most area. */
export function rankVarieties(fields) {
  const rankGroups = (groupedFields, getKey) =>
    [...groupBy(groupedFields, getKey)]
      .map(([key, group]) => ({ key, group, areaHa: sumAreaHa(group) }))
      .sort((first, second) => second.areaHa - first.areaHa || compareValues(first.key, second.key));
  const namedFields = fields.filter((field) => field.variety);
  return rankGroups(namedFields, (field) => getVarietyKey(field.variety)).map(
    ({ group }) => rankGroups(group, (field) => field.variety)[0].key,
  );
}

/** The t/ha of the latest finished cut, or null. A cut in progress would read as a poor yield. */
export const findLastYield = (field, today) =>
  listCutResults(field, { today }).findLast((result) => !result.isInProgress)?.tPerHa ?? null;

/** The progress of `field` on the open front that received its latest delivery; null when it is in no open front. */
export function findOpenFrontProgress(field, today) {
  const progresses = field.summary.openFronts
    .map(({ frontId }) => computeFrontProgress({ id: frontId, status: 'open' }, [field], today).fields[0])
    .sort((first, second) => compareValues(first.lastDeliveryDate ?? '', second.lastDeliveryDate ?? ''));
  return progresses.at(-1) ?? null;
}
