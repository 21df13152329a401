import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { rowSpacingSchema } from '@zafral/domain/records/types/land.js';
import { useVarietyOptions } from '../../fields/hooks/useVarietyOptions.js';
import { FormDateInput, FormNumberInput, FormScreen, FormSelect } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { Banner, Card } from '../../ui/index.js';
import { useReplantForm } from '../hooks/useReplantForm.js';
import { RatoonChart } from './RatoonChart.js';

function ReplantForm({ field }) {
  const { t } = useTranslation('harvest');
  const { formatDate } = useFormat();
  const varietyOptions = useVarietyOptions();
  const { form, lastCropDate } = useReplantForm(field);
  return (
    <FormScreen
      form={form}
      title={t('replant.title')}
      submitLabel={t('replant.submit')}
      subtitle={field.name}
      backHref={`/fields/${field.id}`}
    >
      <Banner icon="sprout" message={t('replant.explanation')} />
      <Card>
        <FormDateInput
          name="plantingDate"
          label={t('replant.date')}
          hint={lastCropDate && t('replant.dateHint', { date: formatDate(lastCropDate) })}
          timeZone={field.timeZone}
        />
        <FormSelect name="variety" label={t('fields:facts.variety')} options={varietyOptions} allowFreeText />
        <FormNumberInput
          name="rowSpacingM"
          label={t('fields:facts.rowSpacing')}
          unit="m"
          max={rowSpacingSchema.maxValue}
        />
      </Card>
      <RatoonChart field={field} />
    </FormScreen>
  );
}

export function ReplantScreen({ fieldId }) {
  const { t } = useTranslation('harvest');
  const field = useRecord('field', fieldId);
  const canEdit = useCanWrite('field', 'update', field);
  if (!canEdit) return <OwnerOnlyScreen title={t('replant.title')} />;
  return field ? <ReplantForm key={fieldId} field={field} /> : <MissingRecordScreen typeName="field" />;
}
