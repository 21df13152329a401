import { estimateFieldDistanceM, findCurrentField } from '@zafral/domain/positions/fieldProximity.js';
import { compareNames, joinDetails } from '@zafral/domain/text.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecords } from '../../../services/records/hooks.js';
import { useCandidateFields } from './useCandidateFields.js';
import { useFormatDistance } from './useFormatDistance.js';

/** Returns `[{id, label, fields}]` in name order. A label names the farm only when the fields span several. */
function groupByPlot(fields, plots, farms) {
  const farmNames = new Map(farms.map((farm) => [farm.id, farm.name]));
  const spansFarms = fields.some((field) => field.farmId !== fields[0].farmId);
  const getLabel = (plot) => (spansFarms ? `${farmNames.get(plot.farmId)} · ${plot.name}` : plot.name);
  const groups = new Map(plots.map((plot) => [plot.id, { id: plot.id, label: getLabel(plot), fields: [] }]));
  for (const field of fields) groups.get(field.plotId)?.fields.push(field);
  for (const group of groups.values()) group.fields.sort((first, second) => compareNames(first.name, second.name));
  return [...groups.values()]
    .filter((group) => group.fields.length > 0)
    .sort((first, second) => compareNames(first.label, second.label));
}

/** Returns SelectSheet `options`, nearest to `position` first or else by plot and name, and their `plotGroups`. */
export function useFieldOptions({ farmId, fieldIds, position }) {
  const { t } = useTranslation('inspections');
  const { formatHectares } = useFormat();
  const formatDistance = useFormatDistance();
  const fields = useCandidateFields({ farmId, fieldIds });
  const plots = useRecords('plot');
  const farms = useRecords('farm');
  const plotGroups = useMemo(() => groupByPlot(fields, plots, farms), [fields, plots, farms]);

  // Only the first fix orders the list, so that rows do not move under the user's finger.
  const [origin, setOrigin] = useState(position);
  if (position && !origin) setOrigin(position);

  const options = useMemo(() => {
    const currentField = findCurrentField(origin, fields);
    const createOption = (field, plotLabel) => {
      const distanceM = origin ? estimateFieldDistanceM(origin, field) : 0;
      return {
        value: field.id,
        label: field.name,
        // A getter, so that only the rendered rows are formatted.
        get description() {
          const proximity = origin && (field === currentField ? t('picker.here') : formatDistance(distanceM));
          return joinDetails([proximity, plotLabel, formatHectares(field.areaHa)]);
        },
        searchText: `${field.name} ${plotLabel}`,
        icon: field === currentField ? 'crosshairs-gps' : 'vector-polygon',
        distanceM,
      };
    };
    return plotGroups
      .flatMap((group) => group.fields.map((field) => createOption(field, group.label)))
      .sort((first, second) => first.distanceM - second.distanceM);
  }, [fields, plotGroups, origin, formatDistance, formatHectares, t]);

  return { options, plotGroups };
}
