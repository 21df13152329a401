import { useTranslation } from 'react-i18next';
import { useStoredRecord, useSyncStatus } from '../../../services/records/hooks.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Banner, ErrorState, Screen, Section, Skeleton } from '../../ui/index.js';
import { AlertCard } from './AlertCard.js';
import { AlertListScreen } from './AlertListScreen.js';

function NotifiedAlert({ alertId }) {
  const { t } = useTranslation('alerts');
  const { record: alert, isLoading, error } = useStoredRecord('alert', alertId);
  const { isSyncing } = useSyncStatus();
  if (alert) return <AlertCard showsFarm alert={alert} />;
  if (error) return <ErrorState error={error} />;
  return isLoading || isSyncing ? <Skeleton count={1} /> : <Banner tone="neutral" message={t('notified.missing')} />;
}

/** The alerts of every farm. `alertId`, from a tapped notification, is shown first whatever its state. */
export function AllAlertsScreen({ alertId }) {
  const { t } = useTranslation('alerts');
  return (
    <AlertListScreen
      key={alertId}
      ScreenComponent={Screen}
      title={t('title')}
      subtitle={t('allFarms')}
      backHref="/"
      excludedAlertId={alertId}
    >
      <SyncBar />
      {alertId ? (
        <Section title={t('notified.title')}>
          <NotifiedAlert alertId={alertId} />
        </Section>
      ) : null}
    </AlertListScreen>
  );
}
