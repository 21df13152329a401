import { groupBy, indexById } from '../collections.js';
import { normalizeName } from '../text.js';
import { createDetail } from './details.js';

/** A cell can hold a no-break space, a tab or a line break where the name has a space. */
export const getNameKey = (name) => normalizeName(name).replace(/\s+/g, ' ');

/** Looks up the `plots` and `fields` of one farm by name. */
export function createLandIndex({ plots, fields }) {
  const plotsById = indexById(plots);
  const entriesByName = groupBy(
    fields.map((field) => ({ field, plotKey: getNameKey(plotsById.get(field.plotId).name) })),
    ({ field }) => getNameKey(field.name),
  );
  return {
    getPlotName: (field) => plotsById.get(field.plotId).name,

    /** Lists the fields called `name`, in every plot unless `plotName` is given. */
    findFields(name, plotName) {
      const plotKey = plotName && getNameKey(plotName);
      const entries = entriesByName.get(getNameKey(name)) ?? [];
      return entries.filter((entry) => !plotKey || entry.plotKey === plotKey).map(({ field }) => field);
    },
  };
}

/** The error of a row whose field `name` has no match, or several `matches`. */
export const describeFieldMismatch = (matches, path, name) =>
  matches.length === 0
    ? createDetail('unknown_field', path, `The farm has no field "${name}" in that plot`, { name })
    : createDetail('ambiguous_field', path, `${matches.length} fields are named "${name}": give the plot`, { name });
