import { canUndoReplanting, undoReplanting } from '@zafral/domain/harvest/replanting.js';
import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useSaveAction } from '../../forms/index.js';
import { useConfirm } from '../../ui/index.js';

/** Returns an owner's ActionMenu entries for the crop of `field`: replant, undo that, and fallow. */
export function useCropActions(field) {
  const { t } = useTranslation('harvest');
  const { formatDate } = useFormat();
  const saveChanges = useSaveAction();
  const confirm = useConfirm();
  const fallowKey = field.isFallow ? 'fallow.end' : 'fallow.start';

  async function confirmChange(textKey, change, params) {
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`, { name: field.name }),
      message: t(`${textKey}.message`, params),
      confirmLabel: t(`${textKey}.action`),
    });
    if (isConfirmed) await saveChanges([change], t(`${textKey}.saved`));
  }

  return [
    { label: t('replant.title'), icon: 'sprout-outline', onPress: () => router.push(`/fields/${field.id}/replant`) },
    canUndoReplanting(field) && {
      label: t('replant.undo.action'),
      icon: 'undo',
      onPress: () =>
        confirmChange('replant.undo', undoReplanting(field), {
          date: formatDate(field.previousPlantings.at(-1).plantingDate),
        }),
    },
    {
      label: t(`${fallowKey}.action`),
      icon: field.isFallow ? 'play-outline' : 'pause',
      onPress: () => confirmChange(fallowKey, updateRecord('field', field, { isFallow: !field.isFallow })),
    },
  ];
}
