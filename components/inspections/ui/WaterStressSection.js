import { SOIL_MOISTURES } from '@zafral/domain/records/enums.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSegmentedControl } from '../../forms/index.js';
import { OptionalSection } from './OptionalSection.js';
import { FormScaleInput } from './ScaleInput.js';
import { WaterPriority } from './WaterPriority.js';

export function WaterStressSection() {
  const { t } = useTranslation('inspections');
  const reading = useWatch({ name: 'waterStress' });
  const soilOptions = SOIL_MOISTURES.map((value) => ({ value, label: t(`vocabulary:soilMoisture.${value}`) }));
  return (
    <OptionalSection section="waterStress" name="hasWaterStress">
      <FormScaleInput name="waterStress.leafRolling" label={t('waterStress.leafRolling')} scale="leafRolling" />
      <FormSegmentedControl
        name="waterStress.soilMoisture"
        label={t('waterStress.soilMoisture')}
        options={soilOptions}
      />
      {reading.leafRolling !== null && reading.soilMoisture !== null && <WaterPriority reading={reading} />}
      <FormDateInput optional mode="time" name="waterStress.wiltingHour" label={t('waterStress.wiltingHour')} />
    </OptionalSection>
  );
}
