import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { useTranslation } from 'react-i18next';
import { updateMemberRole } from '../../../services/api/memberApi.js';
import { useHttpClient } from '../../../services/auth/hooks.js';
import { useSyncEngine } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

/** A role change bypasses the offline queue, so that the owner knows that it is in force. */
export function useMemberRoleForm({ member, onSaved }) {
  const { t } = useTranslation('settings');
  const httpClient = useHttpClient();
  const syncEngine = useSyncEngine();
  return useDraftForm({
    schema: getRecordType('member').schema,
    defaultValues: { role: member.role },
    onSubmit: ({ role }) => updateMemberRole(httpClient, member.id, role),
    getSuccessMessage: () => t('members.roleSaved'),
    onSaved() {
      syncEngine.syncNow();
      onSaved();
    },
  });
}
