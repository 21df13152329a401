import { randomUUID } from 'node:crypto';
import { RuleError } from '../../errors.js';
import { createLocalProjection } from '../../geometry/projection.js';
import { createRecord, deleteRecord, stampMutations, updateRecord } from '../../mutations/changes.js';
import { evaluateMutations } from '../../mutations/evaluateMutations.js';
import { matchesFilter } from '../../records/filters.js';
import { presentRecord, RECORD_TYPES } from '../../records/recordTypes.js';

/** 07:00 on 15 March 2026 in the farm's time zone. */
export const TEST_NOW = Date.parse('2026-03-15T12:00:00Z');

const { toPosition } = createLocalProjection([-76.3, 3.5]);

export const createRectangle = (widthM, heightM) =>
  [
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ].map((point) => toPosition(point));

/** The write engine on in-memory tables, with an owner, a farm in UTC-5, a plot and a 10 ha field. */
export async function createTestFarm(fieldValues = {}) {
  const tables = Object.fromEntries([...Object.keys(RECORD_TYPES), 'tombstone'].map((name) => [name, new Map()]));
  const owner = { orgId: randomUUID(), memberId: randomUUID(), role: 'owner' };
  const listRecords = (typeName) => [...tables[typeName].values()];
  const getRecord = (typeName, id, now = TEST_NOW) => presentRecord(typeName, tables[typeName].get(id), now);

  async function applyChanges(changes, { source = 'rest', actor = owner, now = TEST_NOW } = {}) {
    let queryCount = 0;
    const loadRecords = (typeName, filters) => {
      queryCount += 1;
      return listRecords(typeName).filter((record) => filters.some((filter) => matchesFilter(record, filter)));
    };
    const mutations = stampMutations(changes, { now, generateId: randomUUID });
    const outcome = await evaluateMutations({ mutations, actor, source, now, loadRecords });
    for (const { recordType, record } of outcome.writes) {
      // Strict parsing proves that the engine fills every declared property and no other.
      tables[recordType].set(record.id, RECORD_TYPES[recordType].recordSchema.strict().parse(record));
    }
    for (const { recordType, recordId } of outcome.deletions) {
      tables[recordType].delete(recordId);
      tables.tombstone.set(recordId, { recordType, id: recordId });
    }
    return { ...outcome, queryCount };
  }

  async function applyChange(change, options) {
    const [{ error, record }] = (await applyChanges([change], options)).results;
    if (error) throw new RuleError(error);
    return record;
  }

  const addRecord = (typeName, values, options) => applyChange(createRecord(typeName, values), options);
  const editRecord = (typeName, id, values, options) =>
    applyChange(updateRecord(typeName, getRecord(typeName, id), values), options);
  const removeRecord = (typeName, id, options) => applyChange(deleteRecord(typeName, id), options);

  await addRecord('organization', { id: owner.orgId, name: 'Organisation' }, { source: 'system' });
  await addRecord(
    'member',
    { id: owner.memberId, role: 'owner', email: 'owner@example.com', status: 'active' },
    { source: 'system' },
  );
  const { id: farmId } = await addRecord('farm', {
    name: 'Farm',
    centerLat: 3.5,
    centerLng: -76.3,
    timeZone: 'America/Bogota',
  });
  const { id: plotId } = await addRecord('plot', { farmId, name: 'Plot' });
  const addField = (values) =>
    addRecord('field', {
      plotId,
      name: '1',
      boundary: createRectangle(500, 200),
      variety: 'CC 85-92',
      rowSpacingM: 1.5,
      plantingDate: '2024-01-10',
      ...values,
    });
  const { id: fieldId } = await addField(fieldValues);
  const getField = (now) => getRecord('field', fieldId, now);

  return {
    owner,
    farmId,
    plotId,
    fieldId,
    applyChanges,
    addRecord,
    editRecord,
    removeRecord,
    getRecord,
    listRecords,
    addField,
    getField,
  };
}
