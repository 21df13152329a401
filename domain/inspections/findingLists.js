import { compareNames, normalizeSearchText } from '../text.js';
import { toPickListValue } from '../vocabulary/pickLists.js';

/** The three lists of an inspection, by property: their pick list, and the properties of a row. */
export const FINDING_LISTS = {
  weeds: { pickList: 'weed', nameProperty: 'species', percentageProperty: 'coveragePct' },
  pests: { pickList: 'pest', nameProperty: 'name', percentageProperty: null },
  diseases: { pickList: 'disease', nameProperty: 'name', percentageProperty: 'incidencePct' },
};

/** Returns the distinct names in the list `listProperty` of `inspections`, most frequent first. */
export function listRecordedNames(inspections, listProperty) {
  const { pickList, nameProperty } = FINDING_LISTS[listProperty];
  const entriesBySearchText = new Map();
  for (const { [nameProperty]: name } of inspections.flatMap((inspection) => inspection[listProperty])) {
    const searchText = normalizeSearchText(name);
    const entry = entriesBySearchText.get(searchText) ?? { name, count: 0 };
    entriesBySearchText.set(searchText, { ...entry, count: entry.count + 1 });
  }
  const entries = [...entriesBySearchText.values()];
  entries.sort((first, second) => second.count - first.count || compareNames(first.name, second.name));
  return [...new Set(entries.map(({ name }) => toPickListValue(pickList, name)))];
}

export const hasFindings = (inspection) =>
  Boolean(inspection.candelilla || inspection.waterStress) ||
  Object.keys(FINDING_LISTS).some((listProperty) => inspection[listProperty].length > 0);
