import { computeDistanceM } from '@zafral/domain/geometry/distance.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useFormat } from '../../../services/i18n/index.js';
import { useMapColors } from '../../map/hooks/useMapColors.js';
import { createViewport } from '../../map/rendering/camera.js';
import { createLabel } from '../../map/rendering/labels.js';
import { buildPolylinePath } from '../../map/rendering/pixels.js';
import { MapLabel } from '../../map/ui/MapLabel.js';
import { snapPixel } from '../drawing/snapping.js';

const ARMS_PATH = 'm-22 0h14m16 0h14m-22 -22v14m0 16v14';
const LABEL_OFFSET_PX = 38;

/** Marks the centre of the map, the point that it snaps to, and that point's distance from the vertex `anchor`. */
export function Crosshair({ cameraStore, snapOptions, anchor }) {
  const colors = useMapColors();
  const { formatQuantity } = useFormat();
  const { camera, size } = useStore(cameraStore);
  if (!size) return null;

  const viewport = createViewport(camera, size);
  const [centerX, centerY] = [size.width / 2, size.height / 2];
  const target = snapPixel([centerX, centerY], viewport, snapOptions);
  const targetPixel = viewport.toPixel(target);
  const distanceText = anchor && formatQuantity(computeDistanceM(anchor, target), 'm', { maxDecimals: 1 });
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg {...size}>
        {anchor && (
          <Path
            d={buildPolylinePath([targetPixel, viewport.toPixel(anchor)])}
            stroke={colors.selection}
            strokeWidth={2}
          />
        )}
        <Path d={`M${centerX} ${centerY}${ARMS_PATH}`} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
        <Circle cx={targetPixel[0]} cy={targetPixel[1]} r={4} fill={colors.selection} />
        {anchor && (
          <MapLabel
            label={createLabel(distanceText, [centerX, centerY - LABEL_OFFSET_PX])}
            color={colors.land}
            backgroundColor={colors.text}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' } });
