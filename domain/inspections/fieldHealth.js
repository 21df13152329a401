import { countDaysBetween, getLocalDate } from '../dates.js';
import { getCycleStartDate } from '../fields/cropCycle.js';

/** The summary of the latest candelilla sample since the cycle began, or null. */
export function findCycleCandelilla({ summary: { lastCandelilla }, plantingDate, lastCutDate, timeZone }) {
  const cycleStartDate = getCycleStartDate({ plantingDate, lastCutDate }) ?? '';
  return lastCandelilla && getLocalDate(lastCandelilla.at, timeZone) >= cycleStartDate ? lastCandelilla : null;
}

export function deriveFieldHealth({ summary, plantingDate, timeZone }, lastCutDate) {
  const { lastInspection, lastCandelilla, lastWaterStress, lastIrrigation } = summary;
  const needsWater = lastWaterStress && lastWaterStress.at > (lastIrrigation?.at ?? '');
  return {
    lastInspectionAt: lastInspection?.at ?? null,
    pestHigh: Boolean(lastCandelilla?.isHigh && findCycleCandelilla({ summary, plantingDate, lastCutDate, timeZone })),
    irrigationPriority: needsWater ? lastWaterStress.priority : null,
  };
}

/** Whole farm days since the last inspection, or null when there has been none. */
export const countDaysSinceInspection = ({ lastInspectionAt, timeZone }, today) =>
  lastInspectionAt && Math.max(0, countDaysBetween(getLocalDate(lastInspectionAt, timeZone), today));
