import { allowNull, quantitySchema } from '../records/schemaParts.js';
import { machine } from '../records/types/machinery.js';
import { getLogHours } from './machineUse.js';

const HOURS_PER_DAY = 24;

export const machineFormSchema = machine.schema
  .pick({ name: true, kind: true })
  .extend({ hourMeter: allowNull(quantitySchema).transform((hourMeter) => hourMeter ?? 0) });

/** A log can cover several days, but this is more often a mistyped reading, which would raise the hour meter. */
export const exceedsOneDay = (log) => getLogHours(log) > HOURS_PER_DAY;
