import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { Banner } from '../../ui/index.js';

/** Warns that a report made before the first download ends can lack records. */
export function PartialHistoryBanner() {
  const { t } = useTranslation('reports');
  const { isDownloading } = useSyncStatus();
  return isDownloading ? <Banner tone="warning" icon="cloud-download-outline" message={t('partialHistory')} /> : null;
}
