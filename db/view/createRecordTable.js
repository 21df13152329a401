import { getOrCreate, indexById } from '@zafral/domain/collections.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { toArray } from '../toArray.js';

/** Returns a predicate for `where`. An array in `where` means any of its values; an array property matches by containment. */
export function createMatcher(where) {
  const conditions = Object.entries(where ?? {}).map(([property, expected]) => {
    const expectedValues = new Set(toArray(expected));
    const isExpected = (value) => expectedValues.has(value ?? null);
    return ({ [property]: value }) => (Array.isArray(value) ? value.some(isExpected) : isExpected(value));
  });
  return conditions.length === 1 ? conditions[0] : (record) => conditions.every((isMet) => isMet(record));
}

/** Records of one type by id, with an index for each property that has been queried. */
export function createRecordTable(initialRecords = []) {
  const recordsById = indexById(initialRecords);
  const indexesByProperty = new Map();

  function addToIndex(index, property, record) {
    for (const value of toArray(record[property])) getOrCreate(index, value, () => new Set()).add(record.id);
  }

  function buildIndex(property) {
    const index = new Map();
    for (const record of recordsById.values()) addToIndex(index, property, record);
    return index;
  }

  function findIdSets(property, value) {
    if (property === 'id') return [new Set(toArray(value).filter((id) => recordsById.has(id)))];
    const index = getOrCreate(indexesByProperty, property, buildIndex);
    return toArray(value).flatMap((item) => (index.has(item) ? [index.get(item)] : []));
  }

  const countIds = (idSets) => sumBy(idSets, (ids) => ids.size);

  return {
    getRecord: (id) => recordsById.get(id),

    /** A null `record` is a removal. */
    setRecord(id, record) {
      const previous = recordsById.get(id);
      for (const [property, index] of indexesByProperty) {
        if (previous && record && previous[property] === record[property]) continue;
        if (previous) for (const value of toArray(previous[property])) index.get(value).delete(id);
        if (record) addToIndex(index, property, record);
      }
      if (record) recordsById.set(id, record);
      else recordsById.delete(id);
    },

    findRecords(where) {
      const candidates = Object.entries(where ?? {}).map(([property, value]) => findIdSets(property, value));
      if (candidates.length === 0) return [...recordsById.values()];
      const idSets = candidates.reduce((fewest, other) => (countIds(other) < countIds(fewest) ? other : fewest));
      const ids = idSets.length === 1 ? idSets[0] : new Set(idSets.flatMap((idSet) => [...idSet]));
      const records = [...ids].map((id) => recordsById.get(id));
      return candidates.length === 1 ? records : records.filter(createMatcher(where));
    },
  };
}
