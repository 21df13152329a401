import { useRecord } from '../../../services/records/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { InspectionForm } from './InspectionForm.js';

export function NewInspectionScreen({ fieldId }) {
  const field = useRecord('field', fieldId);
  if (fieldId && !field) return <MissingRecordScreen typeName="field" />;
  return <InspectionForm key={field?.id} fieldId={field?.id} backHref={field ? `/fields/${field.id}` : '/'} />;
}
