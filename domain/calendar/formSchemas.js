import { z } from 'zod';
import { MAX_CUT_GAP_DAYS } from '../fields/cuts.js';
import { getPlannedCutDate } from '../fields/nextCut.js';
import { nameSchema, withCode } from '../records/schemaParts.js';
import { fieldPlan, templateItemSchema } from '../records/types/planning.js';

const { minValue, maxValue } = templateItemSchema.shape.offsetDays;

export const MAX_DAY_COUNTS = { before: -minValue, after: maxValue };

/** Refuses a planned cut date that the calendar of `field` would ignore. */
export const createPlanFormSchema = (field) =>
  fieldPlan.schema.omit({ fieldId: true }).refine((plan) => !plan.plannedCutDate || getPlannedCutDate(field, plan), {
    ...withCode('cut_too_early', `plannedCutDate must be more than ${MAX_CUT_GAP_DAYS} days into the cycle`, {
      dayCount: MAX_CUT_GAP_DAYS,
    }),
    path: ['plannedCutDate'],
  });

const createDirectionSchema = ([direction, maxDayCount]) =>
  templateItemSchema
    .omit({ offsetDays: true })
    .extend({ title: nameSchema, direction: z.literal(direction), dayCount: z.int().min(0).max(maxDayCount) });

/** A template item whose offset is typed as `dayCount` days in a `direction`, 'before' or 'after' its anchor. */
export const templateItemFormSchema = z
  .discriminatedUnion('direction', Object.entries(MAX_DAY_COUNTS).map(createDirectionSchema))
  .transform(({ direction, dayCount, ...item }) => ({
    ...item,
    offsetDays: direction === 'before' ? 0 - dayCount : dayCount,
  }));

export const toTemplateItemFormValues = ({ offsetDays, ...item }) => ({
  ...item,
  direction: offsetDays < 0 ? 'before' : 'after',
  dayCount: Math.abs(offsetDays),
});
