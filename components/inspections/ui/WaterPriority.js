import { getWaterPriority } from '@zafral/domain/inspections/findings.js';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/index.js';
import { PRIORITY_TONES } from '../appearance.js';

export function WaterPriority({ reading }) {
  const { t } = useTranslation('inspections');
  const priority = getWaterPriority(reading);
  return (
    <Banner
      icon="water"
      tone={PRIORITY_TONES[priority]}
      title={t('waterStress.priority', { priority: t(`vocabulary:priority.${priority}`) })}
    />
  );
}
