import { countDaysSinceInspection } from '@zafral/domain/inspections/fieldHealth.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Text } from '../../ui/index.js';

export function InspectionAge({ field, today }) {
  const { t } = useTranslation('fields');
  const { formatDayOffset } = useFormat();
  const ageDays = countDaysSinceInspection(field, today);
  return (
    <Text variant="caption" color="muted">
      {ageDays === null ? t('neverInspected') : t('inspected', { when: formatDayOffset(-ageDays) })}
    </Text>
  );
}
