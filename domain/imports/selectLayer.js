import { createQuestion, createQuestionError } from './details.js';
import { buildFeatureTable, listPolygons } from './features.js';
import { checkRowCount, findName } from './mappedTable.js';
import { buildTable, findHeader } from './table.js';

const hasPolygon = ({ geometry }) => listPolygons(geometry).length > 0;

function listCandidates(layers, headerHints) {
  const mapLayers = layers.filter(({ features }) => features?.some(hasPolygon));
  if (mapLayers.length > 0) return mapLayers;
  const tableLayers = layers.filter(({ grid }) => grid && findHeader(grid, headerHints).knownCount > 1);
  return tableLayers.length > 0 ? tableLayers : layers;
}

/**
 * Returns `{layerNames, layerName, table}`. A layer is `{name, features}` or `{name, grid}`. Without `givenName`, the
 * only layer with polygons or known columns is taken.
 */
export function selectLayer(allLayers, givenName, headerHints) {
  const layers = allLayers.filter(({ features, grid }) => (features ?? grid).length > 0);
  if (layers.length === 0) checkRowCount(0);
  const layerNames = layers.map(({ name }) => name);
  const candidates = listCandidates(layers, headerHints);
  const inferredName = candidates.length === 1 ? candidates[0].name : undefined;
  const layerName = givenName ? findName(layerNames, givenName) : inferredName;
  if (layerName === undefined) {
    const message = givenName ? `layer "${givenName}" is not in the file` : 'layer is required: the file has several';
    const rowCounts = candidates.map(({ features, grid }) => (features ?? buildTable(grid, headerHints).rows).length);
    throw createQuestionError([
      createQuestion(
        'layer',
        candidates.map(({ name }) => name),
        message,
        { rowCounts },
      ),
    ]);
  }

  const layer = layers[layerNames.indexOf(layerName)];
  if (layer.features) checkRowCount(layer.features.length);
  return { layerNames, layerName, table: layer.grid ? buildTable(layer.grid, headerHints) : buildFeatureTable(layer) };
}
