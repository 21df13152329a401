import { useTranslation } from 'react-i18next';
import { DraftNotice, FormSelect, FormSheet, FormSwitchRow, FormTextField } from '../../forms/index.js';
import { useCatalogOptions } from '../../resources/hooks/useCatalogOptions.js';
import { Button } from '../../ui/index.js';
import { useEditWorkerForm } from '../hooks/useWorkerForms.js';

export function EditWorkerSheet({ worker, onClose }) {
  const { t } = useTranslation('resources');
  const { form, requestDeletion } = useEditWorkerForm({ worker, onClose });
  const crewOptions = useCatalogOptions('crew', worker.crewId);
  return (
    <FormSheet form={form} title={t('worker.edit')} onClose={onClose}>
      <DraftNotice form={form} />
      <FormTextField name="name" label={t('catalog.name')} autoCapitalize="words" autoCorrect={false} />
      {crewOptions.length > 1 && (
        <FormSelect name="crewId" label={t('vocabulary:recordType.crew')} options={crewOptions} />
      )}
      <FormSwitchRow name="active" label={t('worker.active')} hint={t('worker.activeHint')} />
      <Button variant="dangerGhost" icon="trash-can-outline" label={t('worker.delete')} onPress={requestDeletion} />
    </FormSheet>
  );
}
