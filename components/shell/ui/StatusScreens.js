import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { Button, EmptyState, Screen } from '../../ui/index.js';
import { useHiddenSplash } from '../hooks/useHiddenSplash.js';

function StatusScreen({ title, ...emptyStateProps }) {
  const { t } = useTranslation();
  useHiddenSplash(true);
  return (
    <Screen title={t('appName')} documentTitle={title} hasBack={false} width="narrow">
      <EmptyState title={title} {...emptyStateProps} />
    </Screen>
  );
}

export function OtherTabScreen({ onTakeOver }) {
  const { t } = useTranslation('auth', { keyPrefix: 'otherTab' });
  return (
    <StatusScreen
      icon="tab"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: onTakeOver }}
    />
  );
}

export function InsecurePageScreen() {
  const { t } = useTranslation('auth', { keyPrefix: 'insecurePage' });
  return <StatusScreen icon="lock-alert-outline" tone="warning" title={t('title')} message={t('message')} />;
}

export function StorageFailureScreen({ error, onRetry }) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  return (
    <StatusScreen
      icon="database-alert-outline"
      tone="danger"
      title={t('storageFailure')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}

export function UnknownRouteScreen() {
  const { t } = useTranslation('auth');
  return (
    <StatusScreen
      icon="map-marker-question-outline"
      tone="neutral"
      title={t('unknownRoute.title')}
      message={t('unknownRoute.message')}
      action={{ label: t('common:actions.goHome'), onPress: () => router.replace('/') }}
    />
  );
}

/** Takes the props of an expo-router error boundary. `canNavigate` is false when the root navigator itself failed. */
export function CrashScreen({ retry, canNavigate = true }) {
  const { t } = useTranslation('auth');

  function goHome() {
    router.replace('/');
    retry();
  }

  return (
    <StatusScreen
      icon="alert-circle-outline"
      tone="danger"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common:actions.retry'), onPress: retry }}
    >
      {canNavigate && <Button variant="ghost" label={t('common:actions.goHome')} onPress={goHome} />}
    </StatusScreen>
  );
}
