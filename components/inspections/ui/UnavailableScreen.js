import { MissingRecordScreen } from '../../farms/ui/MissingRecordScreen.js';
import { ErrorState, LoadingScreen, Screen } from '../../ui/index.js';

/** Stands for a screen whose inspection failed to load, is loading, or is not in the store. */
export function UnavailableScreen({ title, isLoading, error }) {
  if (error)
    return (
      <Screen title={title} backHref="/">
        <ErrorState error={error} />
      </Screen>
    );
  return isLoading ? <LoadingScreen title={title} /> : <MissingRecordScreen typeName="inspection" />;
}
