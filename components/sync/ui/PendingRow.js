import { joinDetails } from '@zafral/domain/text.js';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../ui/index.js';
import { useEntryDescription } from '../hooks/useRecordDescription.js';

const OPERATION_ICONS = { create: 'plus', update: 'pencil-outline', delete: 'trash-can-outline' };

export function PendingRow({ entry }) {
  const { t } = useTranslation('sync');
  const { title, context } = useEntryDescription(entry);
  const { operation } = entry.mutation;
  return (
    <Card padded={false}>
      <ListRow
        icon={entry.fileKey ? 'image-outline' : OPERATION_ICONS[operation]}
        tone="info"
        title={title}
        subtitle={joinDetails([!entry.fileKey && t(`operation.${operation}`), context])}
      />
    </Card>
  );
}
