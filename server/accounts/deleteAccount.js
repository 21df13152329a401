import { hasOtherActiveOwner } from '@zafral/domain/records/types/organization.js';

import { sweepMedia } from '../photos/sweepMedia.js';
import { lockSyncState } from '../records/applyMutations.js';
import { eraseMember } from './eraseMember.js';
import { requireUser } from './sessions.js';

/** Deletes the actor's account, and the whole organisation when no other active owner remains. */
export async function deleteAccount(dependencies, actor) {
  await dependencies.repositories.runTransaction(async (transaction) => {
    const { records, accounts } = transaction;
    const now = dependencies.clock.now();
    // Under the lock, two owners who leave at once cannot each count on the other.
    await lockSyncState(transaction, actor.orgId);
    const user = await requireUser(transaction, actor);
    const members = await records.findRecords(actor.orgId, 'member', [{ orgId: actor.orgId }]);

    if (hasOtherActiveOwner(members, user.id)) {
      await accounts.deleteCodes([user.email]);
      await eraseMember(transaction, actor, now);
    } else {
      await accounts.deleteCodes(members.map(({ email }) => email));
      await records.deleteOrganization(actor.orgId, now);
    }
  });
  await sweepMedia(dependencies);
}
