import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { useTranslation } from 'react-i18next';
import { useDeleteRecord, useSaveAction } from '../../forms/index.js';
import { useConfirm, useToast } from '../../ui/index.js';

export function useCatalogActions(typeName, record) {
  const { t } = useTranslation('resources');
  const saveChanges = useSaveAction();
  const confirm = useConfirm();
  const confirmDeletion = useDeleteRecord();
  const showToast = useToast();
  const { name } = record;

  const setArchived = (isArchived) =>
    saveChanges(
      [updateRecord(typeName, record, { isArchived })],
      t(isArchived ? 'catalog.archivedToast' : 'catalog.restoredToast', { name }),
    );

  async function offerArchive() {
    if (record.isArchived) {
      showToast(t('catalog.staysArchived', { name }), { tone: 'info' });
      return;
    }
    const isConfirmed = await confirm({
      title: t('catalog.inUseTitle', { name }),
      message: t('catalog.inUseMessage'),
      confirmLabel: t('catalog.archive'),
    });
    if (isConfirmed) await setArchived(true);
  }

  const requestDeletion = () =>
    confirmDeletion(typeName, record.id, {
      title: t('catalog.deleteTitle', { name }),
      message: t([`${typeName}.deleteMessage`, 'catalog.deleteMessage']),
      successMessage: t('catalog.deletedToast', { name }),
      onInUse: offerArchive,
    });

  return { setArchived, requestDeletion };
}
