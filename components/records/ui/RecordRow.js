import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useSyncState } from '../../../services/records/hooks.js';
import { SYNC_STATE_APPEARANCE } from '../../sync/appearance.js';
import { getEditRoute } from '../../sync/editRoutes.js';
import { Badge, ListRow } from '../../ui/index.js';

/** A row that opens the record's form for those who may edit it. */
export function RecordRow({ typeName, record, details, children, ...rowProps }) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  const canEdit = useCanWrite(typeName, 'update', record);
  const isRejected = useSyncState(typeName, record.id) === 'failed';
  return (
    <ListRow
      subtitle={joinDetails([formatDate(record.date), ...details])}
      onPress={canEdit ? () => router.push(getEditRoute(typeName, record)) : undefined}
      {...rowProps}
    >
      {children}
      {isRejected && <Badge {...SYNC_STATE_APPEARANCE.failed} label={t('detail.rejectedBadge')} />}
    </ListRow>
  );
}
