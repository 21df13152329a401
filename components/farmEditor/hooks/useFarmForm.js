import { formatCoordinates, parseCoordinatesInput } from '@zafral/domain/input/parseCoordinatesInput.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { withCode } from '@zafral/domain/records/schemaParts.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDeleteRecord, useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';

function checkCenterText(text, context) {
  const code = text.trim() === '' ? 'center_required' : parseCoordinatesInput(text).error;
  if (code) context.addIssue({ code: 'custom', ...withCode(code, `center: ${code}`) });
}

const { shape } = getRecordType('farm').schema;
const farmFormSchema = z.object({
  name: shape.name,
  center: z.string().superRefine(checkCenterText),
  timeZone: shape.timeZone,
});

const formatCenter = (farm) => (farm ? formatCoordinates([farm.centerLng, farm.centerLat]) : '');

/** The form of `farm`, or of a new farm when it is undefined. Its `center` is the coordinates as text. */
export function useFarmForm(farm) {
  const { t } = useTranslation('map');
  const store = useRecordStore();
  const confirmDeletion = useDeleteRecord();
  const [defaultValues] = useState(() => ({
    name: farm?.name ?? '',
    center: formatCenter(farm),
    timeZone: farm?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }));

  const form = useDraftForm({
    draftKey: `farm:${farm?.id ?? 'new'}`,
    schema: farmFormSchema,
    defaultValues,
    record: farm,
    onSubmit({ center, ...details }, { openedRecord }) {
      const [centerLng, centerLat] = parseCoordinatesInput(center).position;
      // The text is rounded, so unchanged text must not move the stored centre.
      const values = center === formatCenter(openedRecord) ? details : { ...details, centerLng, centerLat };
      return store.save([farm ? updateRecord('farm', openedRecord, values) : createRecord('farm', values)]);
    },
    getSuccessMessage: () => t('farm.saved'),
    onSaved([savedFarm]) {
      const href = `/farms/${savedFarm.id}/plots`;
      if (farm) goBack(href);
      else router.replace(href);
    },
  });

  async function deleteFarm() {
    const isDeleted = await confirmDeletion('farm', farm.id, {
      title: t('farm.deleteTitle', { name: farm.name }),
      message: t('farm.deleteMessage'),
      confirmationText: farm.name,
      successMessage: t('farm.deleted'),
    });
    if (!isDeleted) return;
    router.dismissTo('/');
    await form.discardDraft();
  }

  return { form, deleteFarm };
}
