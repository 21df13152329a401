import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteRecord, useSaveAction } from '../../forms/index.js';

/** Returns the ActionMenu entries of `front`. A front with deliveries is closed, not deleted. */
export function useFrontMenu(front, { hasDeliveries, onDeleted }) {
  const { t } = useTranslation('harvest');
  const saveChanges = useSaveAction();
  const confirmDeletion = useDeleteRecord();
  const saveStatus = (status) =>
    saveChanges([updateRecord('harvestFront', front, { status })], t(`front.statusSaved.${status}`));

  async function deleteFront() {
    const isDeleted = await confirmDeletion('harvestFront', front.id, {
      title: t('front.deleteTitle', { name: front.name }),
      message: t('front.deleteMessage'),
      successMessage: t('front.deleted'),
    });
    if (isDeleted) onDeleted();
  }

  return [
    { label: t('front.edit'), icon: 'pencil-outline', onPress: () => router.push(`/fronts/${front.id}/edit`) },
    front.status === 'open'
      ? { label: t('front.close'), icon: 'flag-checkered', onPress: () => saveStatus('closed') }
      : { label: t('front.reopen'), icon: 'restore', onPress: () => saveStatus('open') },
    !hasDeliveries && { label: t('front.delete'), icon: 'trash-can-outline', tone: 'danger', onPress: deleteFront },
  ];
}
