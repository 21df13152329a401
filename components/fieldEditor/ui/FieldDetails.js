import { rowSpacingSchema } from '@zafral/domain/records/types/land.js';
import { ratoonSchema } from '@zafral/domain/fields/baseline.js';
import { useTranslation } from 'react-i18next';
import { useVarietyOptions } from '../../fields/hooks/useVarietyOptions.js';
import {
  FormDateInput,
  FormNumberInput,
  FormSelect,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from '../../forms/index.js';
import { useNameOptions } from '../../records/hooks/useNameOptions.js';
import { Card, Column, Section } from '../../ui/index.js';
import { useRatoonProposal } from '../hooks/useRatoonProposal.js';

export function FieldDetails({ form, farm }) {
  const { t } = useTranslation('map');
  const varietyOptions = useVarietyOptions();
  const { proposedRatoon, handleDateChange, handleRatoonChange } = useRatoonProposal(form);
  const plotOptions = useNameOptions('plot', { farmId: farm.id });
  const dateProps = { timeZone: farm.timeZone, onChange: handleDateChange };

  return (
    <Column gap="xl">
      <Card>
        <Column gap="lg">
          <FormTextField name="name" label={t('field.name')} autoCorrect={false} />
          <FormSelect name="plotId" label={t('field.plot')} options={plotOptions} />
          <FormSelect name="variety" label={t('field.variety')} options={varietyOptions} allowFreeText optional />
          <FormNumberInput name="rowSpacingM" label={t('field.rowSpacing')} unit="m" max={rowSpacingSchema.maxValue} />
        </Column>
      </Card>
      <Section title={t('field.crop')}>
        <Card>
          <Column gap="lg">
            <FormDateInput name="plantingDate" label={t('field.plantingDate')} {...dateProps} />
            <FormDateInput
              name="lastCutDate"
              label={t('field.lastCutDate')}
              hint={t('field.lastCutHint')}
              optional
              {...dateProps}
            />
            <FormStepper
              name="ratoon"
              label={t('field.ratoon')}
              max={ratoonSchema.maxValue}
              hint={proposedRatoon ? t('field.ratoonProposed', { ratoon: proposedRatoon }) : t('field.ratoonHint')}
              onChange={handleRatoonChange}
            />
            <FormSwitchRow name="isFallow" label={t('field.fallow')} hint={t('field.fallowHint')} />
          </Column>
        </Card>
      </Section>
    </Column>
  );
}
