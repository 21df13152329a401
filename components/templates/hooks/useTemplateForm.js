import { createStarterItems } from '@zafral/domain/calendar/starterPlan.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';

/** Edits `template`, or creates one that starts as a copy of `original`, as the example, or empty. */
export function useTemplateForm({ template, original, isExample }) {
  const { t } = useTranslation('calendar');
  const store = useRecordStore();

  function getInitialValues() {
    if (template) return { name: template.name, items: template.items };
    if (original) return { name: t('templates.copyName', { name: original.name }), items: original.items };
    if (!isExample) return { name: '', items: [] };
    return { name: t('example.name'), items: createStarterItems((name) => t(`example.activities.${name}`)) };
  }

  return useDraftForm({
    draftKey: `planTemplate:${template?.id ?? `new:${original?.id ?? (isExample ? 'example' : 'empty')}`}`,
    schema: RECORD_TYPES.planTemplate.schema,
    record: template,
    defaultValues: getInitialValues(),
    onSubmit: (values, { openedRecord }) =>
      store.save([
        openedRecord ? updateRecord('planTemplate', openedRecord, values) : createRecord('planTemplate', values),
      ]),
    getSuccessMessage: () => t('templates.saved'),
    onSaved([{ id }]) {
      if (template) goBack(`/templates/${id}`);
      else router.replace(`/templates/${id}`);
    },
  });
}
