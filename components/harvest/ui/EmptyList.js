import { useTranslation } from 'react-i18next';
import { useIsDownloadRunning } from '../../../services/records/hooks.js';
import { EmptyState, Skeleton } from '../../ui/index.js';

/** The `title` and `message` under `textKey`, or a skeleton while the first download can still fill the list. */
export function EmptyList({ textKey, ...emptyStateProps }) {
  const { t } = useTranslation('harvest');
  const isDownloadRunning = useIsDownloadRunning();
  if (isDownloadRunning) return <Skeleton />;
  return <EmptyState title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} {...emptyStateProps} />;
}
