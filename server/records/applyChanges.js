import { randomUUID } from 'node:crypto';

import { RuleError } from '@zafral/domain/errors.js';
import { stampMutations } from '@zafral/domain/mutations/changes.js';

import { applyMutations } from './applyMutations.js';

/**
 * `applyMutations` for the `changes` of `createRecord`, `updateRecord` and `deleteRecord`, all or nothing: the first
 * rejection is thrown as a RuleError, which rolls the transaction back.
 */
export async function applyChanges(repositories, { changes, ...batch }) {
  const mutations = stampMutations(changes, { now: batch.now, generateId: randomUUID });
  const outcome = await applyMutations(repositories, { ...batch, mutations });
  const rejection = outcome.results.find(({ status }) => status === 'rejected');
  if (rejection) throw new RuleError(rejection.error);
  return outcome;
}
