import { useTranslation } from 'react-i18next';
import { DraftNotice, FormSheet, FormTextField } from '../../forms/index.js';
import { useNewWorkersForm } from '../hooks/useWorkerForms.js';

export function NewWorkersSheet({ crewId, onClose }) {
  const { t } = useTranslation('resources');
  const form = useNewWorkersForm({ crewId, onClose });
  return (
    <FormSheet form={form} title={t('worker.add')} onClose={onClose}>
      <DraftNotice form={form} />
      <FormTextField
        multiline
        autoFocus
        name="names"
        label={t('worker.names')}
        hint={t('worker.namesHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
