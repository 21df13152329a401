import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';
import { Text } from '../../ui/index.js';
import { createViewport } from '../rendering/camera.js';
import { computeGridSpacingM } from '../rendering/grid.js';

// Rounded, so that the small change of scale with latitude does not render the bar on each frame of a pan.
const selectMetersPerPixel = ({ camera, size, isZooming }) =>
  size && !isZooming && Number(createViewport(camera, size).metersPerPixel.toPrecision(3));

/** A bar as long as one cell of the grid. It is hidden during a zoom, where it would force a layout on each frame. */
export function ScaleBar({ cameraStore }) {
  const styles = useStyles(createStyles);
  const { formatQuantity } = useFormat();
  const metersPerPixel = useStore(cameraStore, selectMetersPerPixel);
  if (!metersPerPixel) return null;
  const lengthM = computeGridSpacingM(metersPerPixel);
  return (
    <View testID="map-scale" style={styles.panel}>
      <View testID="map-scale-bar" style={[styles.bar, { width: lengthM / metersPerPixel }]} />
      <Text variant="small" maxFontSizeMultiplier={1.4}>
        {lengthM < 1000 ? formatQuantity(lengthM, 'm') : formatQuantity(lengthM / 1000, 'km')}
      </Text>
    </View>
  );
}

const createStyles = (theme) => ({
  panel: {
    position: 'absolute',
    left: theme.spacing.md,
    bottom: theme.spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.spacing.sm,
    backgroundColor: getMapColors(theme).panel,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: getMapColors(theme).text },
});
