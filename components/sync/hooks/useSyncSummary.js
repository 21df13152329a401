import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { useSyncStatus } from '../../../services/records/hooks.js';

/** Returns the sync status with its `icon`, `tone`, `title` and `message`. `isSettled` means nothing needs saying. */
export function useSyncSummary() {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const status = useSyncStatus();
  const { isOnline, isDownloading, pendingCount, rejectedCount, conflictCount, error } = status;
  const reviewCount = rejectedCount + conflictCount;
  const pendingText = pendingCount > 0 ? t('status.pending', { count: pendingCount }) : null;

  function describeStatus() {
    if (!isOnline) return ['cloud-off-outline', 'neutral', t('status.offline'), pendingText ?? t('status.offlineHint')];
    if (error) return ['cloud-alert-outline', 'warning', pendingText ?? t('status.failed'), getErrorMessage(error)];
    if (isDownloading) return ['cloud-download-outline', 'info', t('status.downloading'), t('status.downloadingHint')];
    if (reviewCount > 0) {
      const title = t('status.review', { count: reviewCount });
      return ['alert-circle-outline', 'warning', title, pendingText ?? t('status.reviewHint')];
    }
    if (pendingText) return ['cloud-upload-outline', 'info', pendingText, t('status.pendingHint')];
    return ['cloud-check-outline', 'success', t('status.synced'), t('status.syncedHint')];
  }

  const [icon, tone, title, message] = describeStatus();
  return { ...status, icon, tone, title, message, reviewCount, isSettled: tone === 'success' };
}
