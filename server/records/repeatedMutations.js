import { indexBy, indexById } from '@zafral/domain/collections.js';
import { mutationSchema } from '@zafral/domain/mutations/parseMutation.js';

import { groupByType } from './groupByType.js';

const targetSchema = mutationSchema.pick({ recordType: true, recordId: true });

/** Sets `result.record` of each of `repeats` to its record as it now stands, with one query per record type. */
async function attachRecords(records, orgId, repeats) {
  for (const [typeName, group] of groupByType(repeats)) {
    const filters = group.map(({ recordId }) => ({ id: recordId }));
    const storedRecords = await records.findRecords(orgId, typeName, filters);
    const recordsById = indexById(storedRecords);
    for (const { recordId, result } of group) result.record = recordsById.get(recordId) ?? null;
  }
}

/**
 * Leaves out the mutations whose id was accepted before, or occurs earlier in `mutations`. Once `newMutations` are
 * stored, `mergeResults(newResults)` resolves to one result for each of `mutations`, a repeat having its first status.
 */
export async function separateRepeatedMutations(records, orgId, mutations) {
  const ids = mutations.map((mutation) => mutationSchema.shape.mutationId.safeParse(mutation?.mutationId).data);
  const appliedMutations = await records.findAppliedMutations(orgId, ids.filter(Boolean));
  const firstResults = indexBy(appliedMutations, (applied) => applied.mutationId);

  const seenIds = new Set(firstResults.keys());
  const repeatFlags = ids.map((id) => {
    const isRepeat = seenIds.has(id);
    if (id) seenIds.add(id);
    return isRepeat;
  });

  async function mergeResults(newResults) {
    const repeats = [];
    let newIndex = 0;
    const results = mutations.map((mutation, index) => {
      if (!repeatFlags[index]) {
        firstResults.set(ids[index], newResults[newIndex]);
        return newResults[newIndex++];
      }
      const { status, hasConflict, error = null } = firstResults.get(ids[index]);
      const result = { mutationId: mutation.mutationId, status, hasConflict, error, record: null };
      const target = targetSchema.safeParse(mutation).data;
      if (target) repeats.push({ ...target, result });
      return result;
    });
    await attachRecords(records, orgId, repeats);
    return results;
  }

  return { newMutations: mutations.filter((_mutation, index) => !repeatFlags[index]), mergeResults };
}
