import { countDaysSinceInspection } from '@zafral/domain/inspections/fieldHealth.js';
import { formatRatoon } from '@zafral/domain/vocabulary/ratoonLabels.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { Card, Column, Row, Text } from '../../ui/index.js';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function FieldFacts({ field, today }) {
  const { t } = useTranslation('fields');
  const { formatDate, formatDayOffset, formatQuantity, language } = useFormat();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '45%';
  const inspectionAgeDays = countDaysSinceInspection(field, today);
  const facts = {
    variety: field.variety || t('facts.notRecorded'),
    crop: formatRatoon(field.ratoon, language),
    plantingDate: formatDate(field.plantingDate),
    lastCutDate: formatDate(field.lastCutDate),
    rowSpacing: formatQuantity(field.rowSpacingM, 'm'),
    lastInspection: inspectionAgeDays === null ? t('facts.never') : formatDayOffset(-inspectionAgeDays),
  };
  return (
    <Card>
      <Row wrap gap="md" align="flex-start">
        {Object.entries(facts).map(([name, value]) => (
          <Column key={name} accessible gap={0} style={{ flexBasis, flexGrow: 1 }}>
            <Text variant="caption" color="muted">
              {t(`facts.${name}`)}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
