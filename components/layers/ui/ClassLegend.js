import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { Swatch, useFormatLegendArea } from '../../map/index.js';
import { Text, Touchable } from '../../ui/index.js';
import { getClassLabel } from '../layerAppearance.js';

const MIN_COLUMN_WIDTH = 112;

/** The classes of `layer` with their hectares. Pressing one highlights its fields. */
export function ClassLegend({ layer }) {
  const { t } = useTranslation('map');
  const formatArea = useFormatLegendArea();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [columnCount, setColumnCount] = useState(3);
  const entryWidth = `${Math.floor(1000 / columnCount) / 10}%`;

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setColumnCount(Math.max(1, Math.floor(layout.width / (MIN_COLUMN_WIDTH * fontScale))));
  }

  return (
    <View role="group" aria-label={t('legend')} onLayout={handleLayout} style={styles.legend}>
      {layer.classes.map((layerClass) => {
        const isHighlighted = layerClass === layer.highlightedClass;
        const label = getClassLabel(layer.name, layerClass, t);
        const area = formatArea(layerClass.areaHa);
        return (
          <Touchable
            key={layerClass.key}
            role="checkbox"
            aria-label={`${label}, ${area}`}
            aria-checked={isHighlighted}
            onPress={() => layer.toggleHighlight(layerClass.key)}
            style={[styles.entry, { width: entryWidth }, isHighlighted && styles.highlighted]}
          >
            <Swatch color={layerClass.color} style={styles.swatch} />
            <View style={styles.text}>
              <Text variant="small">{label}</Text>
              <Text variant="small" color="muted" style={styles.area}>
                {area}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radius, sizes }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 7,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.input,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.tones.success.soft },
  swatch: { width: 12, height: 30 },
  text: { flexShrink: 1 },
  area: { fontWeight: '400' },
});
