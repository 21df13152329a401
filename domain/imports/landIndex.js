import { normalizeName } from '../text.js';
import { createDetail } from './details.js';

/** A cell can hold a no-break space, a tab or a line break where the name has a space. */
export const getNameKey = (name) => normalizeName(name).replace(/\s+/g, ' ');

/** Looks up the `plots` and `fields` of one farm by name. */
export function createLandIndex({ plots, fields }) {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const fieldsByName = new Map();
  for (const field of fields) {
    const key = getNameKey(field.name);
    if (!fieldsByName.has(key)) fieldsByName.set(key, []);
    fieldsByName.get(key).push({ field, plotKey: getNameKey(plotsById.get(field.plotId).name) });
  }
  return {
    getPlotName: (field) => plotsById.get(field.plotId).name,

    /** Lists the fields called `name`, in every plot unless `plotName` is given. */
    findFields(name, plotName) {
      const plotKey = plotName && getNameKey(plotName);
      const entries = fieldsByName.get(getNameKey(name)) ?? [];
      return entries.filter((entry) => !plotKey || entry.plotKey === plotKey).map(({ field }) => field);
    },
  };
}

/** The error of a row whose field `name` has no match, or several `matches`. */
export const describeFieldMismatch = (matches, path, name) =>
  matches.length === 0
    ? createDetail('unknown_field', path, `The farm has no field "${name}" in that plot`, { name })
    : createDetail('ambiguous_field', path, `${matches.length} fields are named "${name}": give the plot`, { name });
