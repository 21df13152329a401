import { useSyncStatus } from '../../../services/records/hooks.js';
import { ErrorState, LoadingScreen, NotFoundScreen, Screen } from '../../ui/index.js';

/** Stands for a screen whose record failed to load, is loading or downloading, or does not exist. */
export function UnavailableScreen({ title, isLoading = false, error }) {
  const { isDownloading, isOnline } = useSyncStatus();
  if (error)
    return (
      <Screen title={title} backHref="/">
        <ErrorState error={error} />
      </Screen>
    );
  return isLoading || (isDownloading && isOnline) ? <LoadingScreen title={title} /> : <NotFoundScreen title={title} />;
}
