import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { LoadingScreen, NotFoundScreen } from '../../ui/index.js';

/** The screen of a record that the store lacks: loading while the first download can still bring it, then not found. */
export function MissingRecordScreen({ typeName }) {
  const { t } = useTranslation('vocabulary');
  const { isDownloading, isOnline, error } = useSyncStatus();
  const title = t(`recordType.${typeName}`);
  return isDownloading && isOnline && !error ? <LoadingScreen title={title} /> : <NotFoundScreen title={title} />;
}
