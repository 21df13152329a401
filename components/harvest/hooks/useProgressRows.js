import { groupBy } from '@zafral/domain/collections.js';
import { sortByName } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Lists `{id, plot, progress}` for each plot of a front by name, each followed by `{id, field, progress}` for its fields. */
export function useProgressRows(farmId, { fields, progress }) {
  const plots = useRecords('plot', { farmId });
  return useMemo(() => {
    const fieldsByPlotId = groupBy(fields, (field) => field.plotId);
    const progressById = new Map(
      [...progress.plots, ...progress.fields].map((entry) => [entry.fieldId ?? entry.plotId, entry]),
    );
    const createRow = (typeName, record) => ({
      id: record.id,
      [typeName]: record,
      progress: progressById.get(record.id),
    });
    return sortByName(plots.filter(({ id }) => fieldsByPlotId.has(id))).flatMap((plot) => [
      createRow('plot', plot),
      ...sortByName(fieldsByPlotId.get(plot.id)).map((field) => createRow('field', field)),
    ]);
  }, [fields, plots, progress]);
}
