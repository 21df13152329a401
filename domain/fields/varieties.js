import { groupBy } from '../collections.js';
import { sumAreaHa } from './fieldLists.js';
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
