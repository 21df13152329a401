import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';
import { Row, Text } from '../../ui/index.js';

export function useFormatLegendArea() {
  const { formatQuantity } = useFormat();
  return (areaHa) => formatQuantity(areaHa, 'ha', { maxDecimals: areaHa < 10 ? 2 : 0 });
}

/** The sample of a fill or, with `shape` ('circle' or 'square'), of a point. */
export function Swatch({ color, shape, style }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.swatch, styles[shape], { backgroundColor: color }, style]} />;
}

/** `entries` are `{key, label, color, areaHa}`. */
export function MapLegend({ entries }) {
  const { t } = useTranslation('map');
  const formatArea = useFormatLegendArea();
  const styles = useStyles(createStyles);
  return (
    <View role="list" aria-label={t('legend')} style={styles.legend}>
      {entries.map(({ key, label, color, areaHa }) => (
        <Row key={key} role="listitem" gap={6} style={styles.shrinkable}>
          <Swatch color={color} />
          <Text variant="small" style={styles.shrinkable}>
            {label}
            <Text variant="small" color="muted">{` ${formatArea(areaHa)}`}</Text>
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
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1, borderColor: getMapColors(theme).swatchOutline },
  circle: { borderRadius: theme.radius.pill, borderWidth: 1.5, borderColor: getMapColors(theme).handle },
  square: { borderRadius: 0, borderWidth: 1.5, borderColor: getMapColors(theme).handle },
});
