import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../services/records/hooks.js';
import { Badge } from '../../ui/index.js';
import { SYNC_STATE_APPEARANCE } from '../appearance.js';

/** Marks a record that is queued or was refused. A synced one has no badge. */
export function SyncBadge({ typeName, id }) {
  const { t } = useTranslation('fields');
  const syncState = useSyncState(typeName, id);
  return (
    syncState !== 'synced' && (
      <Badge {...SYNC_STATE_APPEARANCE[syncState]} label={t(`history.syncState.${syncState}`)} />
    )
  );
}
