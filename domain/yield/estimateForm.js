import { z } from 'zod';
import { dateSchema, MAX_ARRAY_LENGTH } from '../records/schemaParts.js';
import { yieldSampleSchema } from '../records/types/yieldEstimate.js';
import { averageSamples, computeYield } from './estimate.js';

const USUAL_T_PER_HA = { minimum: 20, maximum: 220 };

export const estimateFormSchema = z.object({
  date: dateSchema,
  samples: z.array(yieldSampleSchema).min(1).max(MAX_ARRAY_LENGTH),
});

/** The sample points of a saved estimate. One without `samples` was made at a single point. */
export const listSamples = ({ samples, stalksPerM, stalkWeightKg }) =>
  samples.length > 0 ? samples : [{ stalksPerM, stalkWeightKg }];

/** Returns the means, yield and `sampleCount` of the valid ones among `typedSamples`, or null when there is none. */
export function previewEstimate(typedSamples, { rowSpacingM, areaHa }) {
  const samples = typedSamples.filter((sample) => yieldSampleSchema.safeParse(sample).success);
  if (samples.length === 0) return null;
  const means = averageSamples(samples);
  const result = computeYield({ ...means, rowSpacingM, areaHa });
  const isUnusual = result.tPerHa < USUAL_T_PER_HA.minimum || result.tPerHa > USUAL_T_PER_HA.maximum;
  return { ...means, ...result, sampleCount: samples.length, isUnusual };
}
