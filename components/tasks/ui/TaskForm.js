import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPicker } from '../../fieldPicker/index.js';
import { bindInput, FormChipGroup, FormDateInput, FormScreen, FormSelect, FormTextField } from '../../forms/index.js';
import { InputLines } from '../../inputs/ui/InputLines.js';
import { useMemberOptions } from '../../members/hooks/useMemberOptions.js';
import { useCatalogOptions } from '../../resources/hooks/useCatalogOptions.js';
import { Card, Section } from '../../ui/index.js';
import { useTaskForm } from '../hooks/useTaskForm.js';
import { useTaskTypeOptions } from '../hooks/useTaskTypeOptions.js';
import { AreaSection } from './AreaSection.js';
import { CloseSheet } from './CloseSheet.js';
import { CompleteButton } from './CompleteButton.js';
import { CurrentFieldNote } from './CurrentFieldNote.js';

/** Edits an array of field ids; a saved task has exactly one. */
const FormFieldIdsPicker = bindInput(function FieldIdsPicker({ isMultiple, value, onChange, ...pickerProps }) {
  if (isMultiple) return <FieldPicker isMultiple value={value} onChange={onChange} {...pickerProps} />;
  return <FieldPicker value={value[0]} onChange={(id) => id !== value[0] && onChange([id])} {...pickerProps} />;
});

function CatalogSelect({ typeName }) {
  const { t } = useTranslation('tasks');
  const name = `${typeName}Id`;
  const options = useCatalogOptions(typeName, useWatch({ name }));
  return (
    <FormSelect
      name={name}
      label={t(`form.${name}`)}
      options={options}
      emptyMessage={t('form.emptyCatalog')}
      optional
    />
  );
}

function AssignmentSection() {
  const { t } = useTranslation('tasks');
  const memberOptions = useMemberOptions(useWatch({ name: 'assigneeId' }));
  return (
    <Section title={t('form.assignment')}>
      <Card>
        <CatalogSelect typeName="crew" />
        <FormSelect name="assigneeId" label={t('form.assigneeId')} options={memberOptions} optional />
        <CatalogSelect typeName="machine" />
        <CatalogSelect typeName="implement" />
      </Card>
    </Section>
  );
}

/** Edits the `saved` aggregate, or creates tasks from `initialValues`. `farm` narrows the choice of fields. */
export function TaskForm({ saved = null, initialValues, farm, draftKey, today, backHref }) {
  const { t } = useTranslation('tasks');
  const typeOptions = useTaskTypeOptions().map(({ value, label }) => ({ value, label }));
  const { form, fields, suggestField, resetPlannedArea, closeRequest } = useTaskForm({
    saved,
    initialValues,
    draftKey,
    today,
    backHref,
  });
  const [typedPlannedHa, doneHa] = useWatch({ control: form.control, name: ['plannedHa', 'doneHa'] });
  const isSingleField = fields.length === 1;
  const areaHa = sumAreaHa(fields);
  const plannedHa = isSingleField && typeof typedPlannedHa === 'number' ? typedPlannedHa : areaHa;
  const canComplete = isSingleField && roundTo(doneHa) > 0 && (!saved || isTaskOpen(saved.task));

  return (
    <FormScreen
      form={form}
      title={t(saved ? 'form.editTitle' : 'form.newTitle')}
      subtitle={farm?.name}
      backHref={backHref}
      submitLabel={fields.length > 1 ? t('form.createMany', { count: fields.length }) : undefined}
      footer={canComplete && <CompleteButton form={form} doneHa={doneHa} plannedHa={plannedHa} />}
    >
      <Card>
        <FormChipGroup name="type" label={t('form.type')} options={typeOptions} />
        <FormFieldIdsPicker
          name="fieldIds"
          isMultiple={!saved}
          farmId={farm?.id}
          hint={fields.length > 1 && t('form.manyFieldsHint')}
          onChange={resetPlannedArea}
        />
        {!saved && <CurrentFieldNote farmId={farm?.id} chosenFields={fields} onLocate={suggestField} />}
        <FormDateInput name="dueDate" label={t('form.dueDate')} />
        <FormTextField name="title" label={t('form.title')} placeholder={t('form.titlePlaceholder')} optional />
      </Card>
      {isSingleField && (
        <AreaSection
          areaHa={areaHa}
          plannedHa={plannedHa}
          doneHa={doneHa}
          recordedHa={saved?.task.doneHa ?? 0}
          today={today}
        />
      )}
      <InputLines scope={{ areaHa, plannedHa, isSingleField, isFieldChanged: fields[0]?.id !== saved?.task.fieldId }} />
      <AssignmentSection />
      {closeRequest && <CloseSheet {...closeRequest} />}
    </FormScreen>
  );
}
