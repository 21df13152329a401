import { hasOtherActiveOwner } from '@zafral/domain/records/types/organization.js';
import { withCode } from '@zafral/domain/records/schemaParts.js';
import { createRuleError } from '@zafral/domain/errors.js';
import { normalizeSearchText } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { listActiveMembers } from '../../../services/api/memberApi.js';
import { useSession, useSessionManager } from '../../../services/auth/hooks.js';
import { useRecords, useSyncEngine } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { useToast } from '../../ui/index.js';

function createSchema(confirmationText) {
  const isMatch = (text) => normalizeSearchText(text) === normalizeSearchText(confirmationText);
  const error = withCode('confirmation_mismatch', 'confirmation must equal confirmationText');
  return z.object({ confirmation: z.string().refine(isMatch, error) });
}

/** `scope` is 'organization' for the only owner, who types its name, and 'account' for anyone else. */
export function useAccountDeletionForm() {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const { member, organization, httpClient } = useSession();
  const { deleteAccount } = useSessionManager();
  const syncEngine = useSyncEngine();
  const showToast = useToast();
  const members = useRecords('member', { status: 'active' });
  const scope = member.role === 'owner' && !hasOtherActiveOwner(members, member.id) ? 'organization' : 'account';
  const confirmationText = scope === 'organization' ? organization.name : t('confirmationWord');

  async function submitDeletion() {
    // This device may not know yet that the other owners have left.
    if (scope === 'account' && !hasOtherActiveOwner(await listActiveMembers(httpClient), member.id)) {
      syncEngine.syncNow();
      throw createRuleError('deletion_scope_changed', '', 'The member is now the only active owner');
    }
    await deleteAccount();
  }

  const form = useDraftForm({
    schema: useMemo(() => createSchema(confirmationText), [confirmationText]),
    defaultValues: { confirmation: '' },
    onSubmit: submitDeletion,
    onSaved: () => showToast(t('done')),
  });
  return { form, scope, confirmationText, otherMemberCount: members.filter(({ id }) => id !== member.id).length };
}
