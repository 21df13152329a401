import { LAYER_NAMES } from '@zafral/domain/layers/mapLayers.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { LAYER_COLORS } from '../../../styles/mapColors.js';
import { Icon, Sheet, Text, Touchable } from '../../ui/index.js';
import { getLayerIcon } from '../layerAppearance.js';

// Fits the longest word of a title at the default text size.
const MIN_TILE_WIDTH = 88;

export function LayerSheet({ layer, onClose }) {
  const { t } = useTranslation('layers');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  function selectLayer(layerName) {
    layer.selectLayer(layerName);
    onClose();
  }

  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('title')} style={styles.grid}>
        {LAYER_NAMES.map((layerName) => {
          const isSelected = layerName === layer.name;
          return (
            <Touchable
              key={layerName}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectLayer(layerName)}
              style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }, isSelected && styles.selected]}
            >
              <Icon name={getLayerIcon(layerName)} size={26} color={isSelected ? 'success' : 'text'} />
              <Text variant="small" align="center" color={isSelected ? 'success' : 'text'}>
                {t(`${layerName}.title`)}
              </Text>
              <View style={styles.palette}>
                {Object.values(LAYER_COLORS[layerName]).map((color) => (
                  <View key={color} style={{ flex: 1, backgroundColor: color }} />
                ))}
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="muted" align="center">
        {t('highlightHint')}
      </Text>
    </Sheet>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 108,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tones.success.soft },
  palette: { width: 64, height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
});
