import { Fragment, memo, useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { pickLabelColor } from '../../../styles/mapColors.js';
import { useMapColors } from '../hooks/useMapColors.js';
import { buildFieldPaths, getRowAngle, selectDrawnFields } from '../rendering/fieldShapes.js';
import { LABEL_HEIGHT, layOutFieldLabels, removeCoveredLabels } from '../rendering/labels.js';
import { useDrawnViewport } from './MapDrawing.js';
import { OutlinedLabel } from './MapLabel.js';
import { POINT_RADIUS_PX } from './markerLayers.js';

const ROW_PITCH_PX = 6;
const MAX_DETAIL_METERS_PER_PIXEL = 12;
const MAX_TEXTURED_FIELD_COUNT = 150;

function CaneRows({ fields }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const idPrefix = useId();
  return buildFieldPaths(fields, viewport, getRowAngle).map(([angle, path]) => (
    <Fragment key={angle}>
      <Defs>
        <Pattern
          id={`${idPrefix}${angle}`}
          width={ROW_PITCH_PX}
          height={ROW_PITCH_PX}
          patternUnits="userSpaceOnUse"
          patternTransform={`rotate(${angle})`}
        >
          <Rect y={2} width={ROW_PITCH_PX} height={1.5} fill={colors.caneRow} />
        </Pattern>
      </Defs>
      <Path d={path} fill={`url(#${idPrefix}${angle})`} />
    </Fragment>
  ));
}

function FieldLabels({ fields, getColor, points = [], bottomInsetPx }) {
  const viewport = useDrawnViewport();
  const maxLabelY = bottomInsetPx ? viewport.height - bottomInsetPx - LABEL_HEIGHT / 2 : Infinity;
  const labels = layOutFieldLabels(fields, viewport).filter(({ pixel }) => pixel[1] <= maxLabelY);
  if (labels.length === 0) return null;
  const pixels = points.map(({ position }) => viewport.toPixel(position)).filter(viewport.isPixelDrawn);
  return removeCoveredLabels(labels, pixels, POINT_RADIUS_PX).map((label) => {
    const fillColor = getColor(label.field);
    return (
      <OutlinedLabel key={label.field.id} label={label} color={pickLabelColor(fillColor)} outlineColor={fillColor} />
    );
  });
}

/**
 * Draws `fields` as one path per colour. Without `getFillColor` they are muted, as the context of another field. A name
 * that one of `points` would cover, or within `labelBottomInsetPx` of the bottom edge, is left out.
 */
export const FieldLayer = memo(function FieldLayer({
  fields,
  getFillColor,
  points,
  hasLabels = true,
  labelBottomInsetPx,
  isEmphasized = false,
}) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const drawnFields = selectDrawnFields(fields, viewport);
  const getColor = getFillColor ?? (() => colors.neighborFill);
  const isDetailed = viewport.metersPerPixel <= MAX_DETAIL_METERS_PER_PIXEL;
  const outlineColor = getFillColor ? colors.fieldOutline : colors.neighborOutline;
  const outline = {
    stroke: isEmphasized ? colors.text : outlineColor,
    strokeWidth: (isDetailed ? 1 : 0.4) * (isEmphasized ? 1.75 : 1),
    strokeLinejoin: 'round',
  };

  return (
    <>
      {buildFieldPaths(drawnFields, viewport, getColor).map(([color, path]) => (
        <Path key={color} d={path} fill={color} {...outline} />
      ))}
      {getFillColor && isDetailed && drawnFields.length <= MAX_TEXTURED_FIELD_COUNT && (
        <CaneRows fields={drawnFields} />
      )}
      {hasLabels && (
        <FieldLabels fields={drawnFields} getColor={getColor} points={points} bottomInsetPx={labelBottomInsetPx} />
      )}
    </>
  );
});
