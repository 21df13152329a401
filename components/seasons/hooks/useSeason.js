import { indexById } from '@zafral/domain/collections.js';
import { listReplantReasons } from '@zafral/domain/harvest/replanting.js';
import { computeSeasonResults, groupCutResults } from '@zafral/domain/harvest/seasonResults.js';
import { listSeasons } from '@zafral/domain/harvest/seasons.js';
import { dateSchema } from '@zafral/domain/records/schemaParts.js';
import { useMemo } from 'react';
import { z } from 'zod';
import { useRecords } from '../../../services/records/hooks.js';
import { getPeriodRange } from '../../periods/periods.js';

/** The list of cuts, and the property by which each other view groups them. */
export const SEASON_VIEWS = ['fields', 'plotId', 'variety', 'ratoon'];
export const SEASON_PERIODS = ['last7Days', 'last30Days', 'since365Days'];

// With the period 'any', the range is the season that starts on `season`, else the latest.
const filtersSchema = z.object({
  view: z.enum(SEASON_VIEWS).catch('fields'),
  season: dateSchema.catch(null),
  period: z.enum([...SEASON_PERIODS, 'custom']).catch('any'),
  from: dateSchema.catch(null),
  to: dateSchema.catch(null),
});

const CUT_GROUPS = ['replant', 'finished', 'inProgress'];

/** Lists the cuts by group, lowest yield first. The first row of each group has its `heading`. */
function listCutRows({ cuts, total }, fields) {
  const fieldsById = indexById(fields);
  const rows = cuts.map((result) => {
    const field = fieldsById.get(result.fieldId);
    const reasons = listReplantReasons(field, result, total.tPerHa);
    const finishedGroup = reasons.length > 0 ? 'replant' : 'finished';
    return { result, field, reasons, group: result.isInProgress ? 'inProgress' : finishedGroup };
  });
  return CUT_GROUPS.flatMap((group) => {
    const [firstRow, ...otherRows] = rows
      .filter((row) => row.group === group)
      .sort((first, second) => first.result.tPerHa - second.result.tPerHa);
    return firstRow ? [{ ...firstRow, heading: { group, count: otherRows.length + 1 } }, ...otherRows] : [];
  });
}

const listTotalRows = (cuts, property) =>
  groupCutResults(cuts, property)
    .sort((first, second) => (property === 'ratoon' ? first.value - second.value : second.tPerHa - first.tPerHa))
    .map((result) => ({ result }));

/** The results of the farm's season, under the filters in `searchParams`. An invalid filter takes its default. */
export function useSeason(farmId, searchParams, today) {
  const filters = filtersSchema.parse(searchParams);
  const { view } = filters;
  const fields = useRecords('field', { farmId });
  const seasons = useMemo(() => listSeasons(fields), [fields]);
  const season = filters.period === 'any' && (seasons.find(({ from }) => from === filters.season) ?? seasons[0]);
  const { from, to } = season || getPeriodRange(filters, today);

  const results = useMemo(() => computeSeasonResults(fields, { from, to, today }), [fields, from, to, today]);
  const rows = useMemo(
    () => (view === 'fields' ? listCutRows(results, fields) : listTotalRows(results.cuts, view)),
    [fields, results, view],
  );
  const highestTPerHa = rows.reduce((highest, { result }) => Math.max(highest, result.tPerHa), 0);
  return { filters, seasons, season, total: results.total, rows, highestTPerHa };
}
