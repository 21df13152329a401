import { sortByName } from '@zafral/domain/fields/fieldLists.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite, useSession } from '../../../services/auth/hooks.js';
import { useRecords, useSyncStatus } from '../../../services/records/hooks.js';
import { AlertBell } from '../../alerts/ui/AlertBell.js';
import { LandStats } from '../../farms/ui/LandStats.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Button, Card, EmptyState, Screen, Section, Skeleton } from '../../ui/index.js';
import { FarmCard } from './FarmCard.js';

const openNewFarm = () => router.push('/farms/new');

function NoFarms({ canCreate }) {
  const { t } = useTranslation('home');
  const { isDownloading, isOnline, error } = useSyncStatus();
  if (isDownloading && isOnline && !error) return <Skeleton count={2} />;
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
        action={canCreate && { label: t('empty.action'), icon: 'plus', onPress: openNewFarm }}
      />
    </Card>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { member, organization } = useSession();
  const farms = useRecords('farm');
  const fields = useRecords('field');
  const sortedFarms = useMemo(() => sortByName(farms), [farms]);
  const canCreate = useCanWrite('farm', 'create');

  return (
    <Screen
      title={organization.name}
      subtitle={t(member.name ? 'greetingWithName' : 'greeting', { name: member.name })}
      documentTitle={t('title')}
      hasBack={false}
      actions={<AlertBell />}
      hero={fields.length === 0 || <LandStats fields={fields} />}
      list={{
        data: sortedFarms,
        renderItem: ({ item }) => <FarmCard farm={item} />,
        empty: <NoFarms canCreate={canCreate} />,
      }}
    >
      <SyncBar />
      {farms.length > 0 && (
        <Section
          title={t('farms')}
          action={
            canCreate && <Button compact variant="ghost" icon="plus" label={t('addFarm')} onPress={openNewFarm} />
          }
        />
      )}
    </Screen>
  );
}
