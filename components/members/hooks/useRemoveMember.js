import { useTranslation } from 'react-i18next';
import { deleteMember } from '../../../services/api/memberApi.js';
import { useHttpClient } from '../../../services/auth/hooks.js';
import { useSyncEngine } from '../../../services/records/hooks.js';
import { useConfirm, useErrorToast, useToast } from '../../ui/index.js';
import { getMemberLabel } from '../getMemberLabel.js';

/** Returns a function that asks for confirmation, and then removes a member or revokes their invitation. */
export function useRemoveMember() {
  const { t } = useTranslation('settings', { keyPrefix: 'removal' });
  const httpClient = useHttpClient();
  const syncEngine = useSyncEngine();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function confirmRemoval(member) {
    const getText = (key) => t(`${member.status}.${key}`, { name: getMemberLabel(member) });
    const question = { title: getText('title'), message: getText('message'), confirmLabel: getText('action') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    try {
      await deleteMember(httpClient, member.id);
      showToast(getText('done'));
    } catch (error) {
      showErrorToast(error);
    }
    syncEngine.syncNow();
  };
}
