import { countDaysBetween, getLocalDate } from '../dates.js';
import { getCycleStartDate } from '../fields/cropCycle.js';

export function deriveFieldHealth({ summary, plantingDate, timeZone }, lastCutDate) {
  const { lastInspection, lastCandelilla, lastWaterStress, lastIrrigation } = summary;
  const cycleStartDate = getCycleStartDate({ plantingDate, lastCutDate }) ?? '';
  const needsWater = lastWaterStress && lastWaterStress.at > (lastIrrigation?.at ?? '');
  return {
    lastInspectionAt: lastInspection?.at ?? null,
    pestHigh: Boolean(lastCandelilla?.isHigh) && getLocalDate(lastCandelilla.at, timeZone) >= cycleStartDate,
    irrigationPriority: needsWater ? lastWaterStress.priority : null,
  };
}

/** Whole farm days since the last inspection, or null when there has been none. */
export const countDaysSinceInspection = ({ lastInspectionAt, timeZone }, today) =>
  lastInspectionAt && Math.max(0, countDaysBetween(getLocalDate(lastInspectionAt, timeZone), today));
