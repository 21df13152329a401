import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useMapColors } from '../hooks/useMapColors.js';
import { buildCirclesPath } from '../rendering/pixels.js';
import { useDrawnViewport } from './MapDrawing.js';

const POINT_RADIUS_PX = 6;

/** Draws `points` (`{position, color}`) as one path per colour, skipping those that would hide behind another. */
export const PointLayer = memo(function PointLayer({ points }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const cellsByColor = new Map();
  for (const { position, color } of points) {
    const pixel = viewport.toPixel(position);
    if (!viewport.isPixelDrawn(pixel)) continue;
    if (!cellsByColor.has(color)) cellsByColor.set(color, new Map());
    cellsByColor.get(color).set(pixel.map((value) => Math.round(value / POINT_RADIUS_PX)).join(), pixel);
  }
  return [...cellsByColor].map(([color, cells]) => (
    <Path
      key={color}
      d={buildCirclesPath([...cells.values()], POINT_RADIUS_PX)}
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
