import { MAX_DAY_COUNTS, templateItemFormSchema } from '@zafral/domain/calendar/formSchemas.js';
import { ANCHORS } from '@zafral/domain/records/enums.js';
import { useTranslation } from 'react-i18next';
import {
  FormNumberInput,
  FormSegmentedControl,
  FormSelect,
  FormSheet,
  FormTextField,
  useDraftForm,
} from '../../forms/index.js';
import { useTaskTypeOptions } from '../../tasks/hooks/useTaskTypeOptions.js';
import { InputPair } from '../../ui/index.js';

/** `values` are those of `templateItemFormSchema`. `onSubmit` receives the template item. */
export function ActivitySheet({ values, onSubmit, onClose }) {
  const { t } = useTranslation('calendar');
  const form = useDraftForm({ schema: templateItemFormSchema, defaultValues: values, onSubmit, onSaved: onClose });
  const directionOptions = Object.keys(MAX_DAY_COUNTS).map((value) => ({ value, label: t(`activity.${value}`) }));
  const anchorOptions = ANCHORS.map((value) => ({ value, label: t(`vocabulary:anchor.${value}`) }));
  return (
    <FormSheet form={form} title={t('activity.sheetTitle')} submitLabel={t('common:actions.done')} onClose={onClose}>
      <FormTextField name="title" label={t('activity.title')} autoFocus={!values.title} />
      <FormSelect name="taskType" label={t('activity.taskType')} options={useTaskTypeOptions()} />
      <InputPair>
        <FormNumberInput
          isInteger
          name="dayCount"
          label={t('activity.dayCount')}
          max={MAX_DAY_COUNTS.after}
          onSubmitEditing={form.submit}
        />
        <FormSegmentedControl
          name="direction"
          label={t('activity.direction')}
          options={directionOptions}
          onChange={() => form.clearErrors('dayCount')}
        />
      </InputPair>
      <FormSegmentedControl name="anchor" label={t('activity.anchor')} options={anchorOptions} />
    </FormSheet>
  );
}
