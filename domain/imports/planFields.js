import isEqual from 'fast-deep-equal';
import { indexBy } from '../collections.js';
import { catchRuleError } from '../errors.js';
import { computeAreaHa } from '../geometry/area.js';
import { computeBounds } from '../geometry/center.js';
import { isFarFromFarm } from '../geometry/distance.js';
import { getOuterRings, getRings } from '../geometry/rings.js';
import { createRecord, pickWritableValues, updateRecord } from '../mutations/changes.js';
import { DEFAULT_ROW_SPACING_M } from '../records/types/land.js';
import { createDetail, rejectRow } from './details.js';
import { createLandIndex, describeFieldMismatch, getNameKey } from './landIndex.js';
import { unpackGeometry } from './packedPolygons.js';

const sortVertices = (geometry) =>
  getRings(geometry)
    .flat()
    .sort((first, second) => first[0] - second[0] || first[1] - second[1]);

/** Map programs change the winding, the first vertex and the order of rings when they save. */
const isSameGeometry = (geometry, field) =>
  isEqual(sortVertices(geometry), sortVertices(field)) && computeAreaHa(geometry) === field.areaHa;

function areBoundsDisjoint(...geometries) {
  const [first, second] = geometries.map((geometry) => computeBounds(getOuterRings(geometry).flat()));
  return (
    first.east < second.west || second.east < first.west || first.north < second.south || second.north < first.south
  );
}

/** Returns the warnings about `field`, the accepted result of `plan`. */
export function listFieldWarnings({ row, stored }, field, farm) {
  if (!row.polygons) return [];
  return [
    isFarFromFarm(field, farm) &&
      createDetail('far_from_farm', 'boundary', 'The field is over 20 km from the farm centre'),
    stored &&
      areBoundsDisjoint(stored, field) &&
      createDetail('boundary_moved', 'boundary', 'The boundary does not overlap the stored one'),
  ].filter(Boolean);
}

/** A default value fills what a stored field lacks, and replaces nothing. */
function planUpdate(row, stored, { values, geometry, defaultValues }) {
  const fillValues = Object.entries(defaultValues).filter(([property]) => (stored[property] ?? '') === '');
  const change = updateRecord('field', stored, {
    ...Object.fromEntries(fillValues),
    ...values,
    ...(geometry && !isSameGeometry(geometry, stored) && geometry),
  });
  const isUnchanged = isEqual(pickWritableValues('field', change.record), pickWritableValues('field', stored));
  return isUnchanged ? { row, action: 'unchanged', stored } : { row, action: 'update', stored, change };
}

/**
 * Returns `planRow(row)`, to be called in file order. A plan is `{row, action, stored?, change?, errors?, plotName?}`.
 * The plans of the fields of one new plot share its creation as `plotChange`.
 */
export function createFieldPlanner({ farm, plots, fields, fileStem, defaultValues, generateId }) {
  const land = createLandIndex({ plots, fields });
  const plotsByName = indexBy(plots, (plot) => getNameKey(plot.name));
  const rowNumbersByField = new Map();

  function resolvePlot(name) {
    if (!plotsByName.has(getNameKey(name))) {
      const values = { id: generateId(), farmId: farm.id, name };
      plotsByName.set(getNameKey(name), { ...values, change: createRecord('plot', values) });
    }
    return plotsByName.get(getNameKey(name));
  }

  function findMatches(name, plotName) {
    const matches = land.findFields(name, plotName);
    const defaultPlotMatches = matches.length > 1 && !plotName ? land.findFields(name, fileStem) : [];
    return defaultPlotMatches.length === 1 ? defaultPlotMatches : matches;
  }

  function planValidRow(row) {
    const { name, plot: plotName, ...values } = row.values;
    if (!name) return rejectRow(row, createDetail('required', 'name', 'name is required'));
    const geometry = row.polygons && unpackGeometry(row.polygons);
    const matches = findMatches(name, plotName);
    const [stored] = matches;
    if (matches.length > 1 || !(stored || geometry))
      return rejectRow(row, describeFieldMismatch(matches, 'name', name));

    const plot = resolvePlot(stored ? land.getPlotName(stored) : (plotName ?? fileStem));
    const fieldKey = `${plot.id}/${getNameKey(name)}`;
    const rowNumber = rowNumbersByField.get(fieldKey);
    if (rowNumber) {
      return rejectRow(
        row,
        createDetail('duplicate_row', 'name', `Row ${rowNumber} has the same field`, { rowNumber }),
      );
    }
    rowNumbersByField.set(fieldKey, row.rowNumber);

    if (stored) return { ...planUpdate(row, stored, { values, geometry, defaultValues }), plotName: plot.name };
    const record = {
      rowSpacingM: DEFAULT_ROW_SPACING_M,
      ...defaultValues,
      ...values,
      ...geometry,
      name,
      plotId: plot.id,
    };
    return {
      row,
      action: 'create',
      change: createRecord('field', record),
      plotName: plot.name,
      plotChange: plot.change,
    };
  }

  return function planRow(row) {
    if (row.errors.length > 0) return rejectRow(row, ...row.errors);
    const plan = catchRuleError(() => planValidRow(row));
    return plan.error ? rejectRow(row, ...plan.error.details) : plan;
  };
}
