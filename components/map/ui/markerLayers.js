import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useMapColors } from '../hooks/useMapColors.js';
import { buildCirclesPath, buildSquaresPath } from '../rendering/pixels.js';
import { useDrawnViewport } from './MapDrawing.js';

const POINT_RADIUS_PX = 6;
const PATH_BUILDERS = {
  circle: (pixels) => buildCirclesPath(pixels, POINT_RADIUS_PX),
  square: (pixels) => buildSquaresPath(pixels, 2 * POINT_RADIUS_PX - 1),
};

/**
 * Draws `points` (`{position, color, shape}`) as one path per style, skipping those that would hide behind another. The
 * style of the first point is on top.
 */
export const PointLayer = memo(function PointLayer({ points }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const groups = new Map();
  for (const { position, color, shape = 'circle' } of points) {
    const pixel = viewport.toPixel(position);
    if (!viewport.isPixelDrawn(pixel)) continue;
    const key = shape + color;
    if (!groups.has(key)) groups.set(key, { color, shape, cells: new Map() });
    groups.get(key).cells.set(pixel.map((value) => Math.round(value / POINT_RADIUS_PX)).join(), pixel);
  }
  return [...groups]
    .reverse()
    .map(([key, { color, shape, cells }]) => (
      <Path
        key={key}
        testID={`map-points-${shape}`}
        d={PATH_BUILDERS[shape]([...cells.values()])}
        fill={color}
        stroke={colors.handle}
        strokeWidth={1.5}
      />
    ));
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
