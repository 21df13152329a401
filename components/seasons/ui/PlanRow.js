import { joinDetails } from '@zafral/domain/text.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { Badge, Card, Column, Row, Text } from '../../ui/index.js';
import { CheckMark } from '../../ui/Toggles.js';
import { useCropFormat } from '../hooks/useCropFormat.js';
import { RowFigure } from './RowFigure.js';

/** An entry of listCuttingPlan, as a checkbox. */
export const PlanRow = memo(function PlanRow({ entry, today, isSelected, onToggle }) {
  const { t } = useTranslation('harvest');
  const { formatDate, formatHectares, formatTonnes } = useFormat();
  const { formatAgeMonths, formatRatoon } = useCropFormat();
  const { field, ageDays, cutDate, isPlanned, basis, expectedTonnes } = entry;
  const plot = useRecord('plot', field.plotId);
  const details = [formatAgeMonths(ageDays), formatRatoon(field.ratoon)];
  const plannedTone = isPlanned ? 'info' : 'neutral';

  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={() => onToggle(field.id)}>
      <Row gap="md" align="flex-start">
        <CheckMark isChecked={isSelected} />
        <Column flex gap="sm">
          <Row align="flex-start">
            <Column flex gap={2}>
              <Text variant="bodyStrong">{joinDetails([field.name, plot?.name])}</Text>
              <Text variant="label">{details.join(' · ')}</Text>
              <Text variant="caption" color="muted">
                {joinDetails([field.variety, formatHectares(field.areaHa)])}
              </Text>
            </Column>
            <RowFigure value={formatTonnes(expectedTonnes, { maxDecimals: 0 })} caption={t(`plan.basis.${basis}`)} />
          </Row>
          <Row wrap gap={6}>
            <Badge
              tone={cutDate < today ? 'warning' : plannedTone}
              icon={cutDate < today ? 'calendar-alert' : 'calendar-blank-outline'}
              label={t(isPlanned ? 'plan.planned' : 'plan.unplanned', { date: formatDate(cutDate) })}
            />
            {field.summary.openFronts.length > 0 && <Badge tone="success" icon="truck" label={t('plan.inFront')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
