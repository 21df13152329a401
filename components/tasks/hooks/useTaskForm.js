import { createRuleError } from '@zafral/domain/errors.js';
import { listTaskChanges } from '@zafral/domain/tasks/taskAggregate.js';
import {
  buildTaskAggregates,
  rebaseFormValues,
  taskFormSchema,
  toTaskFormValues,
} from '@zafral/domain/tasks/taskForm.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useCandidateFields } from '../../fieldPicker/hooks/useCandidateFields.js';
import { SUBMIT_CANCELLED, useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';
import { useTaskCompletion } from './useTaskCompletion.js';

const EMPTY_VALUES = {
  type: null,
  title: '',
  crewId: null,
  assigneeId: null,
  machineId: null,
  implementId: null,
  doneHa: null,
  workers: null,
  inputs: [],
};

/** The form that edits the `saved` aggregate or, when that is null, creates a task for each chosen field. */
export function useTaskForm({ saved, initialValues, draftKey, today, backHref }) {
  const { t } = useTranslation('tasks');
  const { generateId } = useDevice();
  const store = useRecordStore();
  const { requestCompletion, closeRequest } = useTaskCompletion();

  const form = useDraftForm({
    draftKey,
    schema: taskFormSchema,
    defaultValues: { ...EMPTY_VALUES, workDate: today, ...(saved ? toTaskFormValues(saved) : initialValues) },
    record: saved,
    async onSubmit(formValues, { openedRecord, intent }) {
      const values = saved ? rebaseFormValues(formValues, openedRecord, saved) : formValues;
      const fields = values.fieldIds.flatMap((id) => store.getRecord('field', id) ?? []);
      if (fields.length === 0) throw createRuleError('unknown_reference', 'fieldIds', 'No field of fieldIds exists');
      let aggregates = buildTaskAggregates(values, { fields, saved, today, generateId });
      if (intent === 'complete') aggregates = [await requestCompletion(aggregates[0], fields[0])];
      if (!aggregates[0]) return SUBMIT_CANCELLED;
      await store.save(aggregates.flatMap((aggregate) => listTaskChanges(saved, aggregate)));
      return aggregates.length;
    },
    getSuccessMessage: (count, { intent }) => (intent === 'complete' ? t('close.saved') : t('form.saved', { count })),
    onSaved: () => goBack(backHref),
  });

  const fields = useCandidateFields({ fieldIds: useWatch({ control: form.control, name: 'fieldIds' }) });
  const resetPlannedArea = ([fieldId]) => form.setValue('plannedHa', store.getRecord('field', fieldId)?.areaHa ?? null);

  /** Fills an empty choice with `field`. It becomes a default value, so on its own it leaves no draft behind. */
  function suggestField(field) {
    if (form.getValues('fieldIds').length > 0) return;
    const values = { fieldIds: [field.id], plannedHa: field.areaHa };
    form.reset(
      { ...form.formState.defaultValues, ...values },
      { keepValues: true, keepErrors: true, keepIsSubmitted: true },
    );
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
    form.clearErrors('fieldIds');
  }

  return { form, fields, suggestField, resetPlannedArea, closeRequest };
}
