import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { normalizeName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords, useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';
import { getCatalogHref } from '../catalogs.js';

/** `duplicate` is another record of the catalogue that has the typed name. */
export function useCatalogForm({ typeName, record, schema, blankValues, opensCreatedRecord = false }) {
  const { t } = useTranslation('resources');
  const store = useRecordStore();
  const records = useRecords(typeName);

  const form = useDraftForm({
    draftKey: `${typeName}:${record?.id ?? 'new'}`,
    schema,
    record,
    defaultValues: record ? schema.parse(record) : { name: '', ...blankValues },
    onSubmit: (values, { openedRecord }) =>
      store.save([
        record
          ? // A restored draft can predate the archiving of its record, which the form must not undo.
            updateRecord(typeName, openedRecord, { ...values, isArchived: record.isArchived })
          : createRecord(typeName, values),
      ]),
    getSuccessMessage: () => t(`${typeName}.saved`),
    onSaved([savedRecord]) {
      if (!record && opensCreatedRecord) router.replace(getCatalogHref(typeName, savedRecord.id));
      else goBack(getCatalogHref(typeName));
    },
  });

  const typedName = normalizeName(useWatch({ control: form.control, name: 'name' }));
  const duplicate = records.find(({ id, name }) => id !== record?.id && normalizeName(name) === typedName);
  const isSaved = form.isSubmitting || form.formState.isSubmitSuccessful;
  return { form, duplicate: isSaved ? undefined : duplicate };
}
