import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { sortById } from '../../test/support/convergence.js';

/** Resolves to what a test device shows its user: `{counts, entries, records}`, the records by type name. */
export async function describeDevice(device) {
  const { queue, pendingCount, rejectedCount, conflictCount } = device.getStatus();
  const records = {};
  for (const typeName of Object.keys(RECORD_TYPES)) {
    records[typeName] = sortById(await device.store.queryRecords(typeName));
  }
  return { counts: { pendingCount, rejectedCount, conflictCount }, entries: queue.entries, records };
}
