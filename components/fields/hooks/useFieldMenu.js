import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useDeleteLand } from '../../farms/hooks/useDeleteLand.js';
import { useCropActions } from '../../seasons/hooks/useCropActions.js';

/** Returns the ActionMenu entries that the member's role allows on `field`. */
export function useFieldMenu(field, onDeleted) {
  const { t } = useTranslation('fields');
  const canEdit = useCanWrite('field', 'update', field);
  const editAction = {
    label: t('edit'),
    icon: 'pencil-outline',
    onPress: () => router.push(`/fields/${field.id}/edit`),
  };
  const reportAction = {
    label: t('reports:field.action'),
    icon: 'file-document-outline',
    onPress: () => router.push(`/fields/${field.id}/report`),
  };
  const cropActions = useCropActions(field);
  const deleteAction = useDeleteLand('field', field, onDeleted);
  return [...(canEdit ? [editAction, ...cropActions] : []), reportAction, deleteAction].filter(Boolean);
}
