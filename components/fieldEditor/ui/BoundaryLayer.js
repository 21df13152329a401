import { computeSignedRingAreaM2 } from '@zafral/domain/geometry/area.js';
import { computeDistanceM } from '@zafral/domain/geometry/distance.js';
import { Circle, G, Path } from 'react-native-svg';
import { useFormat } from '../../../services/i18n/index.js';
import { useMapColors } from '../../map/hooks/useMapColors.js';
import { createLabel, LABEL_HEIGHT, removeCollidingLabels } from '../../map/rendering/labels.js';
import { buildCirclesPath, buildPolylinePath, formatPixel } from '../../map/rendering/pixels.js';
import { useDrawnViewport } from '../../map/ui/MapDrawing.js';
import { MapLabel } from '../../map/ui/MapLabel.js';
import { layOutHandles } from '../drawing/handles.js';
import { listRings } from '../drawing/ringPaths.js';

const HANDLE_RADIUS_PX = 7;
const LABEL_GAP_PX = 11;

const getPixel = ({ pixel }) => pixel;
const buildPlusPath = ({ pixel: [x, y] }) => `M${formatPixel(x - 3.5, y)}h7m-3.5 -3.5v7`;

/** Labels each edge that has a midpoint handle with its length, on the outer side of `ring`. */
function EdgeLengths({ ring, midpoints }) {
  const colors = useMapColors();
  const { formatQuantity } = useFormat();
  const outwardSign = computeSignedRingAreaM2(ring) > 0 ? 1 : -1;
  const labels = midpoints.map(({ index, pixel, direction }) => {
    const lengthM = computeDistanceM(ring[index - 1], ring[index % ring.length]);
    const label = createLabel(formatQuantity(lengthM, 'm', { maxDecimals: lengthM < 100 ? 1 : 0 }), pixel);
    const [normalX, normalY] = [-direction[1] * outwardSign, direction[0] * outwardSign];
    const offsetPx = LABEL_GAP_PX + (Math.abs(normalX) * label.width + Math.abs(normalY) * LABEL_HEIGHT) / 2;
    return { ...label, index, pixel: [pixel[0] + normalX * offsetPx, pixel[1] + normalY * offsetPx] };
  });
  return removeCollidingLabels(labels).map((label) => (
    <MapLabel key={label.index} label={label} color={colors.text} backgroundColor={colors.panel} />
  ));
}

/** The geometry being edited. The ring at `activePath` has handles, and its closing edge is dashed. */
export function BoundaryLayer({ geometry, activePath, selectedIndex, defect }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const rings = listRings(geometry).map((entry) => ({ ...entry, pixels: entry.ring.map(viewport.toPixel) }));
  const { ring, pixels } = rings.find(({ path }) => path === activePath);
  const { vertices, midpoints } = layOutHandles(ring, viewport);
  const outlineColor = defect ? colors.defect : colors.draftOutline;
  const buildRingsPath = (entries) =>
    entries.map((entry) => (entry.pixels.length > 0 ? `${buildPolylinePath(entry.pixels)}Z` : '')).join('');
  const selectedPixel = pixels[selectedIndex];

  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Path d={buildRingsPath(rings)} fillRule="evenodd" fill={defect ? colors.defectFill : colors.draftFill} />
      <G fill="none" stroke={outlineColor} strokeWidth={2.5}>
        <Path d={buildRingsPath(rings.filter(({ path }) => path !== activePath))} strokeWidth={1.2} />
        <Path d={buildPolylinePath(pixels)} />
        {ring.length > 2 && <Path d={buildPolylinePath([pixels.at(-1), pixels[0]])} strokeDasharray="2 6" />}
        <Path d={buildCirclesPath(vertices.map(getPixel), HANDLE_RADIUS_PX)} fill={colors.handle} />
      </G>
      <Path d={buildCirclesPath(midpoints.map(getPixel), HANDLE_RADIUS_PX)} fill={outlineColor} />
      <Path d={midpoints.map(buildPlusPath).join('')} stroke={colors.land} strokeWidth={1.6} />
      <EdgeLengths ring={ring} midpoints={midpoints} />
      {selectedPixel && (
        <Circle
          cx={selectedPixel[0]}
          cy={selectedPixel[1]}
          r={11}
          fill={colors.selection}
          stroke={colors.handle}
          strokeWidth={3}
        />
      )}
      {defect?.position && (
        <G testID="boundary-defect" transform={`translate(${formatPixel(...viewport.toPixel(defect.position))})`}>
          <Circle r={24} fill={colors.defectFill} />
          <Circle r={12} fill={colors.defect} stroke={colors.handle} strokeWidth={2} />
          <Path d="M0 -5.5V1M0 5.5v0.1" stroke={colors.land} strokeWidth={2.8} />
        </G>
      )}
    </G>
  );
}
