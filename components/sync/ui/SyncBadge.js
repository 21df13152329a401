import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../services/records/hooks.js';
import { Badge } from '../../ui/index.js';

const SYNC_BADGES = {
  local: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'cloud-alert' },
};

/** Marks a record that is queued or was refused. A synced one has no badge. */
export function SyncBadge({ typeName, id }) {
  const { t } = useTranslation('fields');
  const syncState = useSyncState(typeName, id);
  return syncState !== 'synced' && <Badge {...SYNC_BADGES[syncState]} label={t(`history.syncState.${syncState}`)} />;
}
