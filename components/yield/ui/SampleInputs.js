import { MAX_ARRAY_LENGTH } from '@zafral/domain/records/schemaParts.js';
import { yieldSampleSchema } from '@zafral/domain/records/types/yieldEstimate.js';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberInput } from '../../forms/index.js';
import { Button, Card, Column, IconButton, InputPair, Row, Text } from '../../ui/index.js';
import { EMPTY_SAMPLE } from '../hooks/useEstimateForm.js';

const SAMPLE_UNITS = { stalksPerM: '/m', stalkWeightKg: 'kg' };

export function SampleInputs() {
  const { t } = useTranslation('yield');
  const { fields: samples, append, remove } = useFieldArray({ name: 'samples' });
  return (
    <Card>
      <Text variant="caption" color="muted">
        {t('samples.instructions')}
      </Text>
      {samples.map(({ id }, index) => (
        <Column key={id} gap={0} role="group" aria-label={t('samples.point', { number: index + 1 })}>
          {samples.length > 1 && (
            <Row justify="space-between">
              <Text variant="bodyStrong">{t('samples.point', { number: index + 1 })}</Text>
              <IconButton
                icon="close"
                color="muted"
                label={t('samples.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </Row>
          )}
          <InputPair>
            {Object.entries(SAMPLE_UNITS).map(([property, unit]) => (
              <FormNumberInput
                key={property}
                name={`samples.${index}.${property}`}
                label={t(`samples.${property}`)}
                unit={unit}
                max={yieldSampleSchema.shape[property].maxValue}
              />
            ))}
          </InputPair>
        </Column>
      ))}
      {samples.length < MAX_ARRAY_LENGTH && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('samples.add')}
          onPress={() => append(EMPTY_SAMPLE, { shouldFocus: false })}
        />
      )}
    </Card>
  );
}
