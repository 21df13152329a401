import { getMapColors } from '../../../styles/mapColors.js';
import { createViewport, fitCamera } from '../../map/rendering/camera.js';
import { buildFieldPaths, getFieldShape, selectDrawnFields } from '../../map/rendering/fieldShapes.js';
import { computeGridSpacingM } from '../../map/rendering/grid.js';
import { layOutFieldLabels } from '../../map/rendering/labels.js';
import { renderMarkup } from './markup.js';

const WIDTH = 360;
const PADDING = { top: 30, right: 40, bottom: 40, left: 40 };
const TOLERANCE_PX = 0.2;
const colors = getMapColors({ isDark: false });

function renderScale({ metersPerPixel, height }, format) {
  const lengthM = computeGridSpacingM(metersPerPixel);
  const lengthPx = lengthM / metersPerPixel;
  return renderMarkup`
    <g transform="translate(8 ${height - 28})">
      <rect width="${lengthPx + 62}" height="20" rx="5" fill="${colors.panel}"/>
      <path d="M7 7v5h${lengthPx}v-5" fill="none" stroke="${colors.text}"/>
      <text x="${lengthPx + 34}" y="14">${format.formatQuantity(lengthM, 'm')}</text>
    </g>
    <g transform="translate(${WIDTH - 18} 8)">
      <rect x="-10" width="20" height="32" rx="5" fill="${colors.panel}"/>
      <path d="M0 4l5 12l-5 -3l-5 3z"/><text y="28">N</text>
    </g>`;
}

/** Draws `field` among its neighbours as SVG, with a scale bar, north, and a marker at the optional `position`. */
export function renderMap(field, { height, position }, { t, format, getRecords }) {
  const size = { width: WIDTH, height };
  const viewport = createViewport(fitCamera(getFieldShape(field).box, size, PADDING), size);
  const farmFields = getRecords('field', { farmId: field.farmId });
  const neighbors = selectDrawnFields(farmFields, viewport).filter(({ id }) => id !== field.id);
  const buildPath = (fields) => buildFieldPaths(fields, viewport, () => null, TOLERANCE_PX)[0]?.[1];
  // The marker would cover the field's own label.
  const labels = layOutFieldLabels(position ? neighbors : [field, ...neighbors], viewport)
    .filter(({ pixel: [x, y], width }) => Math.abs(x - WIDTH / 2) < (WIDTH - width) / 2 && y > 10 && y < height - 10)
    .map(({ text, pixel: [x, y] }) => renderMarkup`<text x="${x}" y="${y + 4}">${text}</text>`);
  const marker = position && viewport.toPixel(position);

  return renderMarkup`
    <svg class="map" viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${t('map:fieldMap', { name: field.name })}"
      font-size="11" font-weight="700" text-anchor="middle" fill="${colors.text}" stroke-linejoin="round">
      <rect width="${WIDTH}" height="${height}" fill="${colors.land}"/>
      <path d="${buildPath(neighbors)}" fill="${colors.neighborFill}" stroke="${colors.neighborOutline}"/>
      <path d="${buildPath([field])}" fill="${colors.draftFill}" stroke="${colors.draftOutline}" stroke-width="2"/>
      ${labels}
      ${marker && renderMarkup`<circle cx="${marker[0]}" cy="${marker[1]}" r="6" fill="${colors.position}" stroke="${colors.handle}" stroke-width="2"/>`}
      ${renderScale(viewport, format)}
    </svg>`;
}
