import { useTranslation } from 'react-i18next';
import { useIsDownloadRunning } from '../../../services/records/hooks.js';
import { ErrorState, LoadingScreen, NotFoundScreen, Screen } from '../../ui/index.js';

/**
 * The screen of a record that the store lacks: loading while the first download can still bring it, then not found.
 * `isLoading` and `error` are those of the query for a record that can be in history.
 */
export function MissingRecordScreen({ typeName, isLoading = false, error }) {
  const { t } = useTranslation('vocabulary');
  const isDownloadRunning = useIsDownloadRunning();
  const title = t(`recordType.${typeName}`);
  if (error) {
    return (
      <Screen title={title} backHref="/">
        <ErrorState error={error} />
      </Screen>
    );
  }
  const canArrive = isLoading || isDownloadRunning;
  return canArrive ? <LoadingScreen title={title} /> : <NotFoundScreen title={title} />;
}
