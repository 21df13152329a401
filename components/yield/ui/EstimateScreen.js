import { findLastCutResult } from '@zafral/domain/harvest/seasonResults.js';
import { listSamples } from '@zafral/domain/yield/estimateForm.js';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useStoredRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { FormDateInput, FormScreen } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { ReadOnlyScreen } from '../../records/ui/ReadOnlyScreen.js';
import { Card, goBack, IconButton } from '../../ui/index.js';
import { useEstimateForm } from '../hooks/useEstimateForm.js';
import { useYieldStats } from '../hooks/useYieldStats.js';
import { EarlierEstimates } from './EarlierEstimates.js';
import { EstimateResult } from './EstimateResult.js';
import { SampleInputs } from './SampleInputs.js';

function EstimateForm({ field, estimate }) {
  const { t } = useTranslation('yield');
  const today = useToday(field.timeZone);
  const backHref = `/fields/${field.id}`;
  const { form, deleteEstimate } = useEstimateForm({ field, estimate, today, onDone: () => goBack(backHref) });
  const lastCut = estimate ? null : findLastCutResult(field, today);
  return (
    <FormScreen
      form={form}
      title={t(estimate ? 'editTitle' : 'title')}
      subtitle={field.name}
      backHref={backHref}
      actions={estimate && <IconButton icon="trash-can-outline" label={t('delete')} onPress={deleteEstimate} />}
    >
      <SampleInputs />
      <EstimateResult basis={estimate ?? field} lastCut={lastCut} />
      <Card>
        <FormDateInput name="date" label={t('date')} max={today} timeZone={field.timeZone} />
      </Card>
      {!estimate && <EarlierEstimates field={field} lastCut={lastCut} />}
    </FormScreen>
  );
}

function EstimateDetail({ field, estimate }) {
  const { t } = useTranslation('yield');
  const { formatDate, formatNumber, formatQuantity } = useFormat();
  return (
    <ReadOnlyScreen
      title={t('vocabulary:recordType.yieldEstimate')}
      subtitle={field.name}
      backHref={`/fields/${field.id}`}
      stats={useYieldStats(estimate)}
      facts={[
        [t('date'), formatDate(estimate.date)],
        [t('samples.stalksPerM'), formatNumber(estimate.stalksPerM)],
        [t('samples.stalkWeightKg'), formatQuantity(estimate.stalkWeightKg, 'kg')],
        [t('samples.count'), formatNumber(listSamples(estimate).length)],
      ]}
    />
  );
}

/** A new estimate of the field, or with `estimateId` a saved one. */
export function EstimateScreen({ fieldId, estimateId }) {
  const { record: estimate, ...queryState } = useStoredRecord('yieldEstimate', estimateId);
  const field = useRecord('field', estimate?.fieldId ?? fieldId);
  const canEdit = useCanWrite('yieldEstimate', 'update', estimate);
  if (!field) return <MissingRecordScreen typeName="field" />;
  if (estimateId && !estimate) return <MissingRecordScreen typeName="yieldEstimate" {...queryState} />;
  if (estimate && !canEdit) return <EstimateDetail field={field} estimate={estimate} />;
  return <EstimateForm key={estimateId ?? fieldId} field={field} estimate={estimate} />;
}
