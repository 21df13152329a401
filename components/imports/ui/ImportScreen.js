import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { useImportFlow } from '../hooks/useImportFlow.js';
import { DeliveryPreview } from './DeliveryPreview.js';
import { FieldPreview } from './FieldPreview.js';
import { FileStep } from './FileStep.js';
import { QuestionStep } from './QuestionStep.js';
import { ResultStep } from './ResultStep.js';
import { UploadStep } from './UploadStep.js';

function ImportSteps({ farm, kind }) {
  const flow = { ...useImportFlow({ farmId: farm.id, kind }), farm };
  const hasFields = useRecords('field', { farmId: farm.id }).length > 0;
  const [centerChoice, setCenterChoice] = useState(null);

  if (flow.upload) return <UploadStep flow={flow} />;
  if (flow.result) return <ResultStep flow={flow} />;
  if (flow.questions) return <QuestionStep flow={flow} />;
  if (!flow.preview) return <FileStep flow={flow} />;
  if (kind === 'deliveries') return <DeliveryPreview flow={flow} />;
  return <FieldPreview flow={flow} isCenterAccepted={centerChoice ?? !hasFields} onCenterChoice={setCenterChoice} />;
}

/** `kind` is 'fields' or 'deliveries'. */
export function ImportScreen({ farmId, kind }) {
  const { t } = useTranslation('imports');
  const farm = useRecord('farm', farmId);
  const canImport = useCanWrite(kind === 'fields' ? 'field' : 'delivery', 'create');
  if (!canImport) return <OwnerOnlyScreen title={t(`${kind}.title`)} />;
  return farm ? <ImportSteps key={farm.id} farm={farm} kind={kind} /> : <MissingRecordScreen typeName="farm" />;
}
