import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useToast } from '../../ui/index.js';

/** Shows a toast when a sync brings a new rejection or conflict, on any screen but the one that lists them. */
export function SyncNotices() {
  const { t } = useTranslation('sync');
  const store = useRecordStore();
  const showToast = useToast();
  const isOnSyncScreen = usePathname() === '/sync';

  useEffect(() => {
    if (isOnSyncScreen) return undefined;
    const options = { tone: 'warning', action: { label: t('notice.review'), onPress: () => router.push('/sync') } };
    return store.state.subscribe((state, previousState) => {
      if (state.rejectedCount > previousState.rejectedCount) showToast(t('notice.rejected'), options);
      else if (state.conflictCount > previousState.conflictCount) showToast(t('notice.conflict'), options);
    });
  }, [isOnSyncScreen, showToast, store, t]);

  return null;
}
