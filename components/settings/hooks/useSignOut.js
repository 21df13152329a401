import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { useConfirm } from '../../ui/index.js';

/** Returns a function that asks for confirmation, naming any unsynced work, and then signs out. */
export function useSignOut() {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { signOut } = useSession();
  const { unsyncedCount: count } = useSyncStatus();
  const confirm = useConfirm();

  return async function confirmSignOut() {
    const question =
      count > 0
        ? { title: t('unsyncedTitle', { count }), message: t('unsyncedMessage'), confirmLabel: t('unsyncedConfirm') }
        : { title: t('title'), message: t('message'), confirmLabel: t('action') };
    if (await confirm({ ...question, isDestructive: count > 0 })) await signOut();
  };
}
