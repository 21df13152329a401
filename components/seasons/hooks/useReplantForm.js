import { addDaysToDate, getLaterDate } from '@zafral/domain/dates.js';
import { getLastCropDate, replantField, replantFormSchema } from '@zafral/domain/harvest/replanting.js';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';

export function useReplantForm(field) {
  const { t } = useTranslation('harvest');
  const store = useRecordStore();
  const today = useToday(field.timeZone);
  const lastCropDate = getLastCropDate(field);
  const form = useDraftForm({
    draftKey: `replant:${field.id}`,
    schema: replantFormSchema,
    defaultValues: {
      plantingDate: getLaterDate(today, lastCropDate && addDaysToDate(lastCropDate, 1)),
      variety: field.variety,
      rowSpacingM: field.rowSpacingM,
    },
    onSubmit: (values) => store.save([replantField(field, values)]),
    getSuccessMessage: () => t('replant.saved'),
    onSaved: () => goBack(`/fields/${field.id}`),
  });
  return { form, lastCropDate };
}
