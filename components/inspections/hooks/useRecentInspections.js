import { addDaysToDate } from '@zafral/domain/dates.js';
import { compareValues } from '@zafral/domain/text.js';
import { useState } from 'react';
import { useRecordQuery, useRecordStore } from '../../../services/records/hooks.js';

const FIELD_COUNT = 40;
const DAY_COUNT = 365;

function createQuery(fields) {
  const recentFields = fields
    .filter((field) => field.lastInspectionAt)
    .sort((first, second) => compareValues(second.lastInspectionAt, first.lastInspectionAt))
    .slice(0, FIELD_COUNT);
  if (recentFields.length === 0) return null;
  const from = addDaysToDate(recentFields[0].lastInspectionAt.slice(0, 10), -DAY_COUNT);
  return { where: { fieldId: recentFields.map((field) => field.id) }, from };
}

/** A bounded sample of the organisation's inspections: a year of those of its most recently inspected fields. */
export function useRecentInspections() {
  const store = useRecordStore();
  const [query] = useState(() => createQuery(store.getRecords('field')));
  return useRecordQuery('inspection', query).records;
}
