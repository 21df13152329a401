import { TASK_TYPES } from '@zafral/domain/records/enums.js';
import { dateSchema, idSchema } from '@zafral/domain/records/schemaParts.js';
import { STATUS_FILTERS } from '@zafral/domain/tasks/taskList.js';
import { router } from 'expo-router';
import { z } from 'zod';

export const TASK_PERIODS = ['any', 'today', 'next7Days', 'next30Days', 'last7Days', 'last30Days'];

const filtersSchema = z.object({
  status: z.enum(Object.keys(STATUS_FILTERS)).catch('open'),
  period: z.enum([...TASK_PERIODS, 'custom']).catch('any'),
  from: dateSchema.catch(null),
  to: dateSchema.catch(null),
  type: z.enum(TASK_TYPES).catch(null),
  crewId: idSchema.catch(null),
  plotId: idSchema.catch(null),
});

const DEFAULT_FILTERS = filtersSchema.parse({});

function setFilters(values) {
  const toParameter = ([name, value]) => [name, value === DEFAULT_FILTERS[name] ? undefined : value];
  router.setParams(Object.fromEntries(Object.entries(values).map(toParameter)));
}

/** The list's filters live in the address, so that they survive a reload and Back. An invalid one takes its default. */
export function readTaskFilters(searchParams) {
  const filters = filtersSchema.parse(searchParams);
  return {
    filters,
    isFiltered: Object.keys(filters).some((name) => filters[name] !== DEFAULT_FILTERS[name]),
    setFilters,
    clearFilters: () => setFilters(DEFAULT_FILTERS),
  };
}
