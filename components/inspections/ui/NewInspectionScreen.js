import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { InspectionForm } from './InspectionForm.js';
import { UnavailableScreen } from './UnavailableScreen.js';

export function NewInspectionScreen({ fieldId }) {
  const { t } = useTranslation('inspections');
  const field = useRecord('field', fieldId);
  if (fieldId && !field) return <UnavailableScreen title={t('form.newTitle')} />;
  return <InspectionForm key={field?.id} fieldId={field?.id} backHref={field ? `/fields/${field.id}` : '/'} />;
}
