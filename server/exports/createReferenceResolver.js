import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

const TYPE_NAMES_BY_RELATION = { author: 'member', assignee: 'member', front: 'harvestFront' };

/** Drops what an export never reads from a referenced record, such as a field's boundary. */
const pickLabel = ({ id, name, email, plotId, category, unit }) => ({
  id,
  name: name || email,
  plotId,
  category,
  unit,
});

/** `findRecords(typeName, filters)` reads one organisation. Labels are cached; history records, such as tasks, are not. */
export function createReferenceResolver(findRecords) {
  const labelsByType = {};
  const getLabels = (typeName) => (labelsByType[typeName] ??= new Map());

  function cacheLabel(typeName, record) {
    const label = pickLabel(record);
    getLabels(typeName).set(record.id, label);
    return label;
  }

  async function loadReferences(typeName, ids) {
    const isHistory = Boolean(RECORD_TYPES[typeName].partition);
    const references = isHistory ? new Map() : getLabels(typeName);
    const filters = [...new Set(ids)].filter((id) => id && !references.has(id)).map((id) => ({ id }));
    for (const record of await findRecords(typeName, filters)) {
      references.set(record.id, isHistory ? record : pickLabel(record));
    }
    return references;
  }

  /**
   * Sets `record[relation]` for each of `relations`, in order. The id is `<relation>Id` of the record, else of its
   * `task` or `field`. A deleted reference is undefined.
   */
  async function attachRelations(records, relations) {
    for (const relation of relations) {
      const property = `${relation}Id`;
      const ids = records.map(
        (record) => [record, record.task, record.field].find((holder) => holder && property in holder)?.[property],
      );
      const references = await loadReferences(TYPE_NAMES_BY_RELATION[relation] ?? relation, ids);
      for (const [index, record] of records.entries()) record[relation] = references.get(ids[index]);
    }
    return records;
  }

  return { cacheLabel, attachRelations };
}
