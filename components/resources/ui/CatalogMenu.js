import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../ui/index.js';
import { getCatalogHref } from '../catalogs.js';
import { useCatalogActions } from '../hooks/useCatalogActions.js';

export function CatalogMenu({ typeName, record, label, onDeleted }) {
  const { t } = useTranslation('resources');
  const { setArchived, requestDeletion } = useCatalogActions(typeName, record);
  const actions = [
    {
      label: t('common:actions.edit'),
      icon: 'pencil-outline',
      onPress: () => router.push(getCatalogHref(typeName, record.id, 'edit')),
    },
    {
      label: t(record.isArchived ? 'catalog.restore' : 'catalog.archive'),
      icon: record.isArchived ? 'archive-arrow-up-outline' : 'archive-outline',
      tone: 'neutral',
      onPress: () => setArchived(!record.isArchived),
    },
    {
      label: t('common:actions.delete'),
      icon: 'trash-can-outline',
      tone: 'danger',
      async onPress() {
        if (await requestDeletion()) onDeleted?.();
      },
    },
  ];
  return <ActionMenu title={record.name} label={label} actions={actions} />;
}
