import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';
import { Row, Text } from '../../ui/index.js';

/** `entries` are `{key, label, color, areaHa?, isPoint?}`. */
export function MapLegend({ entries }) {
  const { t } = useTranslation('map');
  const { formatQuantity } = useFormat();
  const styles = useStyles(createStyles);
  return (
    <View role="list" aria-label={t('legend')} style={styles.legend}>
      {entries.map(({ key, label, color, areaHa, isPoint }) => (
        <Row key={key} role="listitem" gap={6} style={styles.shrinkable}>
          <View style={[styles.swatch, isPoint && styles.pointSwatch, { backgroundColor: color }]} />
          <Text variant="small" style={styles.shrinkable}>
            {label}
            {areaHa != null && (
              <Text
                variant="small"
                color="muted"
              >{` ${formatQuantity(areaHa, 'ha', { maxDecimals: areaHa < 10 ? 2 : 0 })}`}</Text>
            )}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const createStyles = (theme) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.lg,
    rowGap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1, borderColor: getMapColors(theme).fieldOutline },
  pointSwatch: { borderRadius: theme.radius.pill },
});
