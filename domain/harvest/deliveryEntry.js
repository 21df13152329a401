import { z } from 'zod';
import { delivery } from '../records/types/harvest.js';
import { compareNames, compareValues, normalizeName } from '../text.js';
import { KILOGRAMS_PER_TONNE } from '../weights.js';

/** The lightest and heaviest usual load. A net weight outside them was probably typed in another unit. */
export const USUAL_LOAD_TONNES = { minimum: 1, maximum: 130 };
/** The `date` of a form that takes the time at which it is saved. */
export const SAVE_TIME = 'saveTime';

const MAX_RECENT_TRUCK_COUNT = 8;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;
const { date: dateSchema, tareKg: tareSchema } = delivery.schema.shape;

export const deliveryFormSchema = delivery.schema.omit({ frontId: true }).extend({
  date: z.preprocess((value) => (value === SAVE_TIME ? undefined : value), dateSchema.optional()),
  tareKg: z.preprocess((value) => value ?? undefined, tareSchema),
});

export function isNetWeightUnusual(netKg) {
  const tonnes = netKg / KILOGRAMS_PER_TONNE;
  return tonnes > 0 && (tonnes < USUAL_LOAD_TONNES.minimum || tonnes > USUAL_LOAD_TONNES.maximum);
}

export const sortNewestFirst = (deliveries) =>
  [...deliveries].sort(
    (first, second) => compareValues(second.date, first.date) || compareNames(second.ticket, first.ticket),
  );

/** Raises the last number in `ticket`, keeping its width, until none of `deliveries` has it. '' without a number. */
export function proposeNextTicket(ticket, deliveries) {
  if (!LAST_NUMBER_PATTERN.test(ticket)) return '';
  const usedKeys = new Set(deliveries.map(({ ticketKey }) => ticketKey));
  const incrementDigits = (digits) => String(BigInt(digits) + 1n).padStart(digits.length, '0');
  let nextTicket = ticket;
  do nextTicket = nextTicket.replace(LAST_NUMBER_PATTERN, incrementDigits);
  while (usedKeys.has(normalizeName(nextTicket)));
  return nextTicket;
}

/** Lists `{truck, tareKg}` for the latest trucks of `deliveries`, by name, so that each keeps its position in a form. */
export function listRecentTrucks(deliveries) {
  const trucksByKey = new Map();
  for (const { truck, tareKg } of sortNewestFirst(deliveries)) {
    if (truck && !trucksByKey.has(normalizeName(truck))) trucksByKey.set(normalizeName(truck), { truck, tareKg });
  }
  return [...trucksByKey.values()]
    .slice(0, MAX_RECENT_TRUCK_COUNT)
    .sort((first, second) => compareNames(first.truck, second.truck));
}

/** The delivery that a new one follows: the member's own latest, since each keeps a ticket book, else anyone's. */
export function findPreviousDelivery(deliveries, memberId) {
  const sortedDeliveries = sortNewestFirst(deliveries);
  return sortedDeliveries.find(({ authorId }) => authorId === memberId) ?? sortedDeliveries[0] ?? null;
}

/** The first date of the latest `days` (see sumDeliveryDays) that hold `deliveryCount`; null when that takes them all. */
export function findRecentStartDate(days, deliveryCount) {
  let remainingCount = deliveryCount;
  const index = days.findLastIndex((day) => (remainingCount -= day.deliveryCount) <= 0);
  return index > 0 ? days[index].date : null;
}
