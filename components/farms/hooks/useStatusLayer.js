import { getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { FIELD_STATUSES } from '@zafral/domain/records/enums.js';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FIELD_STATUS_COLORS } from '../../../styles/mapColors.js';

export const useStatusColor = (today) =>
  useCallback((field) => FIELD_STATUS_COLORS[getFieldStatus(field, today)], [today]);

/** Returns the `getFillColor` and `legend` props of a FarmMap coloured by status. */
export function useStatusLayer(fields, today) {
  const { t } = useTranslation('vocabulary');
  const legend = useMemo(
    () =>
      FIELD_STATUSES.map((status) => ({
        key: status,
        label: t(`fieldStatus.${status}`),
        color: FIELD_STATUS_COLORS[status],
        areaHa: sumAreaHa(fields.filter((field) => getFieldStatus(field, today) === status)),
      })),
    [fields, t, today],
  );
  return { getFillColor: useStatusColor(today), legend: fields.length > 0 ? legend : undefined };
}
