import { getLaterDate } from '@zafral/domain/dates.js';
import { planCuts } from '@zafral/domain/harvest/cuttingPlan.js';
import { allowNull, dateSchema } from '@zafral/domain/records/schemaParts.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

const cutDateSchema = z.object({ plannedCutDate: allowNull(dateSchema) });

export function useCutDateForm({ entries, today, onSaved }) {
  const { t } = useTranslation('harvest');
  const store = useRecordStore();
  return useDraftForm({
    schema: cutDateSchema,
    defaultValues: { plannedCutDate: getLaterDate(entries[0].cutDate, today) },
    onSubmit: ({ plannedCutDate }) => store.save(planCuts(entries, plannedCutDate)),
    getSuccessMessage: () => t('plan.dateSaved', { count: entries.length }),
    onSaved,
  });
}
