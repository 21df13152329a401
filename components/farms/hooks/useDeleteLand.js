import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useDeleteRecord } from '../../forms/index.js';

/** Returns the ActionMenu entry that deletes a plot or field after a typed confirmation, or null when the role may not. */
export function useDeleteLand(typeName, record, onDeleted) {
  const { t } = useTranslation('farms');
  const confirmDeletion = useDeleteRecord();
  const canDelete = useCanWrite(typeName, 'delete', record);

  async function deleteLand() {
    const isDeleted = await confirmDeletion(typeName, record.id, {
      title: t('deletion.title', { name: record.name }),
      message: t(`deletion.${typeName}.message`),
      confirmationText: record.name,
      successMessage: t(`deletion.${typeName}.done`),
    });
    if (isDeleted) onDeleted?.();
  }

  return canDelete
    ? { label: t(`deletion.${typeName}.action`), icon: 'trash-can-outline', tone: 'danger', onPress: deleteLand }
    : null;
}
