import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { Badge, Card, ListRow } from '../../ui/index.js';
import { EditWorkerSheet } from './EditWorkerSheet.js';

export function WorkerRow({ worker }) {
  const { t } = useTranslation('resources');
  const canEdit = useCanWrite('worker', 'update', worker);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card padded={false}>
      <ListRow
        icon={worker.active ? 'account-outline' : 'account-off-outline'}
        tone={worker.active ? 'success' : 'neutral'}
        title={worker.name}
        trailing={!worker.active && <Badge label={t('worker.inactive')} />}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <EditWorkerSheet worker={worker} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
