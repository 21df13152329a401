import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useIsDownloadRunning, useSyncStatus } from '../../../services/records/hooks.js';
import { Card, EmptyState, Skeleton } from '../../ui/index.js';

export function NoFarms() {
  const { t } = useTranslation('home');
  const canCreate = useCanWrite('farm', 'create');
  const { isDownloading } = useSyncStatus();
  const isDownloadRunning = useIsDownloadRunning();
  if (isDownloadRunning) return <Skeleton count={2} />;
  if (isDownloading)
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('notDownloaded.title')}
        message={t('notDownloaded.message')}
      />
    );
  return (
    <Card feature>
      <EmptyState
        title={t('empty.title')}
        message={t(canCreate ? 'empty.ownerMessage' : 'empty.memberMessage')}
        action={canCreate && { label: t('empty.action'), icon: 'plus', onPress: () => router.push('/farms/new') }}
      />
    </Card>
  );
}
