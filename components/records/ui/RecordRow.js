import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useSyncState } from '../../../services/records/hooks.js';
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
      subtitle={[formatDate(record.date), ...details].filter(Boolean).join(' · ')}
      onPress={canEdit ? () => router.push(getEditRoute(typeName, record)) : undefined}
      {...rowProps}
    >
      {children}
      {isRejected && <Badge tone="danger" icon="cloud-alert" label={t('detail.rejectedBadge')} />}
    </ListRow>
  );
}
