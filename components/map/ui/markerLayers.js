import { groupBy } from '@zafral/domain/collections.js';
import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useMapColors } from '../hooks/useMapColors.js';
import { buildCirclesPath, buildSquaresPath, removeOverlappingPixels } from '../rendering/pixels.js';
import { useDrawnViewport } from './MapDrawing.js';

export const POINT_RADIUS_PX = 6;
const PATH_BUILDERS = {
  circle: (pixels) => buildCirclesPath(pixels, POINT_RADIUS_PX),
  // Large enough to show around a circle at the same position.
  square: (pixels) => buildSquaresPath(pixels, 2.75 * POINT_RADIUS_PX),
};

/**
 * Draws `points` (`{position, color, shape}`) as one path per style, skipping those that would hide behind another. The
 * style of the first point is on top.
 */
export const PointLayer = memo(function PointLayer({ points }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const groups = groupBy(points, ({ color, shape }) => `${color} ${shape}`);
  return [...groups].reverse().map(([key, group]) => {
    const { color, shape = 'circle' } = group[0];
    const pixels = group.map(({ position }) => viewport.toPixel(position)).filter(viewport.isPixelDrawn);
    const path = PATH_BUILDERS[shape](removeOverlappingPixels(pixels, 2 * POINT_RADIUS_PX));
    return (
      <Path key={key} testID={`map-points-${shape}`} d={path} fill={color} stroke={colors.handle} strokeWidth={1.5} />
    );
  });
});

/** The user's GPS position inside its circle of accuracy. */
export function PositionLayer({ fix }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const [x, y] = viewport.toPixel(fix.position);
  if (!viewport.isPixelDrawn([x, y])) return null;
  return (
    <>
      <Circle cx={x} cy={y} r={(fix.accuracyM ?? 0) / viewport.metersPerPixel} fill={colors.positionAccuracy} />
      <Circle
        testID="map-position"
        cx={x}
        cy={y}
        r={7}
        fill={colors.position}
        stroke={colors.handle}
        strokeWidth={2.5}
      />
    </>
  );
}
