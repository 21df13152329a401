import { roundTo } from '@zafral/domain/numbers.js';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';
import { Text } from '../../ui/index.js';
import { useCameraStyle } from '../hooks/useCameraStyle.js';
import { createViewport } from '../rendering/camera.js';
import { computeGridSpacingM } from '../rendering/grid.js';

const selectMetersPerPixel = ({ camera, size }) => createViewport(camera, size).metersPerPixel;

function Bar({ cameraStore, lengthM }) {
  const styles = useStyles(createStyles);
  // Rounded, so that the small change of scale with latitude does not lay the bar out on each frame of a pan.
  const viewRef = useCameraStyle(cameraStore, (state) => ({
    width: roundTo(lengthM / selectMetersPerPixel(state), 1),
  }));
  return <View ref={viewRef} testID="map-scale-bar" style={styles.bar} />;
}

/** A bar as long as one cell of the grid. */
export function ScaleBar({ cameraStore }) {
  const styles = useStyles(createStyles);
  const { formatQuantity } = useFormat();
  const lengthM = useStore(cameraStore, (state) => state.size && computeGridSpacingM(selectMetersPerPixel(state)));
  if (!lengthM) return null;
  return (
    <View testID="map-scale" style={styles.panel}>
      <Bar cameraStore={cameraStore} lengthM={lengthM} />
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
