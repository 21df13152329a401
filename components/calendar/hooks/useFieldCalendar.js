import { isDecided, isPastActivity, listCalendarItems } from '@zafral/domain/calendar/calendarItems.js';
import { listFieldOccurrences } from '@zafral/domain/calendar/occurrences.js';
import { getFieldPlanId } from '@zafral/domain/ids.js';
import { useMemo } from 'react';
import { useRecord, useRecordQuery } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';

export function useFieldCalendar(field) {
  const today = useToday(field.timeZone);
  const plan = useRecord('fieldPlan', getFieldPlanId(field.id));
  const template = useRecord('planTemplate', plan?.templateId);
  const { records: storedItems, isLoading, error } = useRecordQuery('calendarItem', { where: { fieldId: field.id } });

  return useMemo(() => {
    const items = isLoading || error ? [] : listCalendarItems({ field, plan, template, storedItems });
    const isCurrent = (item) => !isPastActivity(item, today);
    const currentItems = items.filter(isCurrent);
    return {
      today,
      plan,
      template,
      isLoading,
      error,
      currentItems,
      pastItems: items.filter((item) => !isCurrent(item)),
      currentOccurrences: listFieldOccurrences({ field, plan, template }).filter(isCurrent),
      suggestionCount: currentItems.filter((item) => !isDecided(item)).length,
    };
  }, [error, field, isLoading, plan, storedItems, template, today]);
}
