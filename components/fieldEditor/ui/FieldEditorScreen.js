import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord } from '../../../services/records/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { FieldForm } from './FieldForm.js';

/** Edits the field `fieldId`, or without it creates one in the plot `plotId`. */
export function FieldEditorScreen({ fieldId, plotId }) {
  const { t } = useTranslation('map');
  const field = useRecord('field', fieldId);
  const plot = useRecord('plot', fieldId ? field?.plotId : plotId);
  const farm = useRecord('farm', plot?.farmId);
  const canWrite = useCanWrite('field', fieldId ? 'update' : 'create');
  const title = t(fieldId ? 'field.editTitle' : 'field.newTitle');

  if (!canWrite) return <OwnerOnlyScreen title={title} />;
  if (!farm) return <MissingRecordScreen typeName={fieldId ? 'field' : 'plot'} />;
  return <FieldForm key={fieldId ?? plotId} title={title} field={field} plot={plot} farm={farm} />;
}
