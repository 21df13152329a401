import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useSyncEngine, useSyncStatus } from '../../../services/records/hooks.js';
import { useNow } from '../../../services/time/hooks.js';
import { Button, Card, Column, IconTile, Row, Text, useToast } from '../../ui/index.js';
import { useSyncSummary } from '../hooks/useSyncSummary.js';

export function SyncStatusCard() {
  const { t } = useTranslation('sync');
  const { formatAge } = useFormat();
  const now = useNow();
  const { icon, tone, title, message, lastSyncedAt } = useSyncSummary();
  return (
    <Card feature>
      <Row gap="lg" align="flex-start">
        <IconTile name={icon} tone={tone} size={52} />
        <Column flex gap="sm">
          <Column role="status" gap={2}>
            <Text variant="heading">{title}</Text>
            <Text color="muted">{message}</Text>
          </Column>
          <Text variant="small" color="muted">
            {lastSyncedAt ? t('status.lastSynced', { age: formatAge(lastSyncedAt, now) }) : t('status.neverSynced')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function SyncNowButton() {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const showToast = useToast();
  const { isSyncing } = useSyncStatus();

  async function syncNow() {
    const { isOnline } = await syncEngine.syncNow();
    if (!isOnline) showToast(t('notice.stillOffline'), { tone: 'warning' });
  }

  return <Button icon="sync" label={t('action.syncNow')} loading={isSyncing} onPress={syncNow} />;
}
