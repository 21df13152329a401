import { presentRecord } from '@zafral/domain/records/recordTypes.js';

import { sweepDeletedMedia } from '../photos/sweepMedia.js';
import { applyChanges } from './applyChanges.js';
import { lockAsMember } from './applyMutations.js';

/**
 * Commits a REST write. `buildChanges(transaction, now)` resolves to its changes, and runs under the organisation's
 * lock, so what it reads is still current when they apply. Returns the presented record of each change.
 */
export async function commitChanges(dependencies, actor, buildChanges) {
  const { repositories, clock } = dependencies;
  const { records, deletions } = await repositories.runTransaction(async (transaction) => {
    const syncState = await lockAsMember(transaction, actor);
    const now = clock.now();
    const changes = await buildChanges(transaction, now);
    const outcome = await applyChanges(transaction, { actor, changes, source: 'rest', now, syncState });
    return {
      records: outcome.results.map(({ record }, index) => presentRecord(changes[index].recordType, record, now)),
      deletions: outcome.deletions,
    };
  });
  await sweepDeletedMedia(dependencies, deletions);
  return records;
}
