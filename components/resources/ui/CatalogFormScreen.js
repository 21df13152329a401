import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord } from '../../../services/records/hooks.js';
import { FormScreen, FormTextField } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { getCatalogHref } from '../catalogs.js';
import { useCatalogForm } from '../hooks/useCatalogForm.js';

function CatalogForm({ title, children, ...formOptions }) {
  const { t } = useTranslation('resources');
  const { form, duplicate } = useCatalogForm(formOptions);
  return (
    <FormScreen form={form} title={title} backHref={getCatalogHref(formOptions.typeName)}>
      <FormTextField
        name="name"
        label={t('catalog.name')}
        hint={duplicate && t(duplicate.isArchived ? 'catalog.archivedDuplicate' : 'catalog.duplicate')}
        autoFocus={!formOptions.record}
        autoCorrect={false}
      />
      {children}
    </FormScreen>
  );
}

/** Edits the record `recordId`, or creates one. `children` are the inputs after the name; see `useCatalogForm`. */
export function CatalogFormScreen({ typeName, recordId, ...formProps }) {
  const { t } = useTranslation('resources');
  const record = useRecord(typeName, recordId);
  const canWrite = useCanWrite(typeName, recordId ? 'update' : 'create', record);
  const title = t(`${typeName}.${recordId ? 'edit' : 'new'}`);
  if (recordId && !record) return <MissingRecordScreen typeName={typeName} />;
  if (!canWrite) return <OwnerOnlyScreen title={title} />;
  return <CatalogForm key={recordId} title={title} typeName={typeName} record={record} {...formProps} />;
}
