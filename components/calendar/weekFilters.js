import { TASK_TYPES } from '@zafral/domain/records/enums.js';
import { dateSchema, idSchema } from '@zafral/domain/records/schemaParts.js';
import { router } from 'expo-router';
import { z } from 'zod';

const filtersSchema = z.object({
  date: dateSchema.catch(null),
  type: z.enum(TASK_TYPES).catch(null),
  plotId: idSchema.catch(null),
});

/** The week and its filters live in the address, so that they survive a reload and Back. An invalid one is null. */
export const readWeekFilters = (searchParams) => filtersSchema.parse(searchParams);

export const setWeekFilter = (name, value) => router.setParams({ [name]: value ?? undefined });
