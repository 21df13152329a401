import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';

/** Returns the ActionMenu entries of `farm` that the member's role allows. */
export function useFarmMenu(farm, { hasFieldsLink = false } = {}) {
  const { t } = useTranslation('farms');
  const canEdit = useCanWrite('farm', 'update', farm);
  const canImportFields = useCanWrite('field', 'create');
  const createLink = (label, icon, route) => ({
    label,
    icon,
    onPress: () => router.push(`/farms/${farm.id}/${route}`),
  });
  return [
    hasFieldsLink && createLink(t('allFields'), 'vector-polygon', 'fields'),
    createLink(t('reports:summary.title'), 'message-text-outline', 'summary'),
    canEdit && createLink(t('editFarm'), 'pencil-outline', 'edit'),
    canImportFields && createLink(t('imports:fields.title'), 'map-plus', 'import'),
    createLink(t('imports:deliveries.title'), 'file-upload-outline', 'import-tickets'),
    createLink(t('reports:export.title'), 'tray-arrow-down', 'export'),
  ];
}
