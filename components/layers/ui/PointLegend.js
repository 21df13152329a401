import { POINT_PERIOD_DAYS } from '@zafral/domain/layers/mapPoints.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { POINT_STYLES } from '../../../styles/mapColors.js';
import { spacing } from '../../../styles/tokens.js';
import { Swatch } from '../../map/index.js';
import { Row, Text } from '../../ui/index.js';

function getNoteKey({ points, isDetailed }) {
  if (!isDetailed) return 'points.zoomIn';
  return points.length > 0 ? 'points.period' : 'points.empty';
}

export function PointLegend({ mapPoints }) {
  const { t } = useTranslation('layers');
  const getErrorMessage = useErrorMessage();
  const { error } = mapPoints;
  return (
    <Row wrap style={styles.legend}>
      {Object.entries(POINT_STYLES).map(([kind, pointStyle]) => (
        <Row key={kind} gap={6}>
          <Swatch {...pointStyle} />
          <Text variant="small">{t(`vocabulary:recordType.${kind}`)}</Text>
        </Row>
      ))}
      <Text variant="small" color={error ? 'danger' : 'muted'} style={styles.note}>
        {error ? getErrorMessage(error) : t(getNoteKey(mapPoints), { dayCount: POINT_PERIOD_DAYS })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
  note: { flexShrink: 1, fontWeight: '400' },
});
