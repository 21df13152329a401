import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { Skeleton } from './Skeleton.js';

export function NotFoundScreen({ title, message, backHref = '/' }) {
  const { t } = useTranslation();
  return (
    <Screen title={title ?? t('appName')} documentTitle={t('notFound.title')} backHref={backHref}>
      <EmptyState
        icon="map-marker-question-outline"
        tone="neutral"
        title={t('notFound.title')}
        message={message ?? t('notFound.message')}
        action={{ label: t('actions.goHome'), variant: 'secondary', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

export function LoadingScreen({ title, backHref = '/' }) {
  const { t } = useTranslation();
  return (
    <Screen title={title ?? t('loading')} backHref={backHref}>
      <Skeleton />
    </Screen>
  );
}
