import assert from 'node:assert/strict';
import { assignDerivedValues, assignInheritedValues } from '@zafral/domain/mutations/propagation.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { INCOMING_REFERENCES } from '@zafral/domain/records/references.js';
import { groupByReference } from './convergence.js';

/**
 * Asserts that no reference in `recordsByType` dangles, and that every summary, inherited value and derived value,
 * which writes maintain incrementally, equals a computation from the children and parents as they stand.
 */
export function assertDerivedValues(recordsByType) {
  const recordsById = new Map(
    Object.values(recordsByType).flatMap((records) => records.map((record) => [record.id, record])),
  );
  const reader = { getRecord: (_typeName, id) => recordsById.get(id) };

  for (const type of Object.values(RECORD_TYPES)) {
    const summaries = INCOMING_REFERENCES[type.name].flatMap(({ referrerType, property, summaries: definitions }) => {
      const childrenById = groupByReference(recordsByType[referrerType.name], property);
      const missingIds = [...childrenById.keys()].filter((id) => !recordsById.has(id));
      assert.deepEqual(missingIds, [], `${referrerType.name}.${property} refers to the missing ids ${missingIds}`);
      return definitions.map((definition) => ({ ...definition, childrenById }));
    });

    for (const record of recordsByType[type.name]) {
      const expectedRecord = { ...record, ...(summaries.length > 0 && { summary: {} }) };
      for (const { name, getEntry, addEntry, emptyValue, childrenById } of summaries) {
        const entries = (childrenById.get(record.id) ?? []).map(getEntry).filter(Boolean);
        expectedRecord.summary[name] = entries.reduce(addEntry, emptyValue);
      }
      assignDerivedValues(reader, type, assignInheritedValues(reader, type, expectedRecord));
      assert.deepEqual(record, expectedRecord);
    }
  }
}
