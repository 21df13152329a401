import { getOrCreate, indexBy } from '../collections.js';
import { countDaysBetween, getLocalDate, toInstant } from '../dates.js';
import { MAX_CUT_GAP_DAYS } from '../fields/cuts.js';
import { createRecord, updateRecord } from '../mutations/changes.js';
import { roundTo } from '../numbers.js';
import { compareValues, normalizeName } from '../text.js';
import { createDetail, rejectRow } from './details.js';
import { WEIGHT_UNIT_THRESHOLD } from './inferOptions.js';
import { createLandIndex, describeFieldMismatch } from './landIndex.js';

const DEFAULT_TIME = '12:00';
const MAX_USUAL_NET_KG = 200_000;
// Three weights that were each rounded to 0.01 t can disagree by this much.
const NET_TOLERANCE_KG = 15;

const isSameCut = (firstDate, secondDate) => Math.abs(countDaysBetween(firstDate, secondDate)) <= MAX_CUT_GAP_DAYS;
const getTicketKey = ({ frontId, ticketKey }) => `${frontId}/${ticketKey}`;

function resolveWeights({ grossWeight, tareWeight, netWeight }) {
  // Mills write a gross of 0 on a ticket that has only a net weight.
  const grossKg = grossWeight || roundTo((netWeight ?? 0) + (tareWeight ?? 0));
  return { grossKg, tareKg: tareWeight ?? roundTo(grossKg - netWeight) };
}

/** Returns the warnings about `delivery`, the accepted result of `plan`. */
export function listDeliveryWarnings({ row }, { netKg }) {
  const { netWeight = netKg } = row.values;
  return [
    Math.abs(netWeight - netKg) > NET_TOLERANCE_KG &&
      createDetail('net_mismatch', 'netWeight', `netWeight is ${netWeight} kg, but gross less tare is ${netKg} kg`, {
        netWeight,
        netKg,
      }),
    (netKg < WEIGHT_UNIT_THRESHOLD || netKg > MAX_USUAL_NET_KG) &&
      createDetail('unusual_weight', 'netWeight', `${netKg} kg is unusual for a truck`, { netKg }),
  ].filter(Boolean);
}

/** Returns the UTC offset, such as '-06:00', that `timeZone` has throughout `date`, or null when its clocks change. */
function findDayOffset(date, timeZone) {
  const [startOffset, endOffset] = ['00:00', '23:59'].map(
    (time) => Date.parse(`${date}T${time}Z`) - Date.parse(toInstant(date, time, timeZone)),
  );
  if (startOffset !== endOffset) return null;
  return (startOffset < 0 ? '-' : '+') + new Date(Math.abs(startOffset)).toISOString().slice(11, 16);
}

/** By field id, its newest open front, else its newest. */
function indexDefaultFronts(fronts) {
  const sortedFronts = [...fronts].sort(
    (first, second) =>
      compareValues(first.status === 'open', second.status === 'open') ||
      compareValues(first.createdAt, second.createdAt),
  );
  return new Map(sortedFronts.flatMap(({ id, fieldIds }) => fieldIds.map((fieldId) => [fieldId, id])));
}

/** The time of day is not compared: the weighbridge and the supervisor note different ones. */
function listChangedValues({ row, values, day }, stored) {
  const { fieldId, date, grossKg, tareKg, truck } = values;
  const isNetOnly = !row.values.grossWeight && !row.values.tareWeight;
  const isSameWeight = isNetOnly ? grossKg === stored.netKg : grossKg === stored.grossKg && tareKg === stored.tareKg;
  return {
    ...(fieldId !== stored.fieldId && { fieldId }),
    ...(day !== stored.day && { date }),
    ...(!isSameWeight && { grossKg, tareKg }),
    ...(truck && normalizeName(truck) !== normalizeName(stored.truck) && { truck }),
  };
}

/**
 * Returns `planRows(rows, loadDeliveries)`, to be called for successive chunks in file order. It resolves to a plan,
 * `{row, action, stored?, change?, errors?}`, for each row. `loadDeliveries` takes `[{frontId, ticketKey}]`.
 */
export function createDeliveryPlanner({ farm, plots, fields, fronts, frontId: givenFrontId }) {
  const land = createLandIndex({ plots, fields });
  const frontIdsByField = indexDefaultFronts(fronts.filter(({ id }) => !givenFrontId || id === givenFrontId));
  const rowNumbersByTicket = new Map();
  const offsetsByDate = new Map();

  function toFarmInstant(date, time) {
    const offset = getOrCreate(offsetsByDate, date, () => findDayOffset(date, farm.timeZone));
    return offset ? `${date}T${time}${offset}` : toInstant(date, time, farm.timeZone);
  }

  function resolveDate({ date, time = DEFAULT_TIME, offset }) {
    if (!offset) return { day: date, date: toFarmInstant(date, time) };
    const instant = `${date}T${time}${offset}`;
    return { day: getLocalDate(instant, farm.timeZone), date: instant };
  }

  function routeRow(row) {
    if (row.errors.length > 0) return rejectRow(row, ...row.errors);
    const { ticket, truck, field: name, plot } = row.values;
    const matches = land.findFields(name, plot);
    if (matches.length !== 1) return rejectRow(row, describeFieldMismatch(matches, 'field', name));

    const [field] = matches;
    const { day, date } = resolveDate(row.values.date);
    const frontId = frontIdsByField.get(field.id);
    // The ticket may have been entered on another front that cut this field.
    const ticketKey = normalizeName(ticket);
    const filters = frontId ? [{ frontId, ticketKey }] : [];
    for (const entry of field.summary.deliveryDays) {
      if (filters.some((filter) => filter.frontId === entry.frontId) || !isSameCut(entry.date, day)) continue;
      filters.push({ frontId: entry.frontId, ticketKey });
    }
    const { grossKg, tareKg } = resolveWeights(row.values);
    return { row, day, filters, values: { frontId, fieldId: field.id, ticket, date, grossKg, tareKg, truck } };
  }

  function planRoute(route, storedByTicket) {
    const { row, day, filters, values } = route;
    // Mills number their tickets anew each season, so a ticket from another cut is never overwritten.
    const candidates = filters
      .map((filter) => storedByTicket.get(getTicketKey(filter)))
      .filter((delivery) => delivery && isSameCut(delivery.day, day));
    const stored =
      candidates.find(({ fieldId }) => fieldId === values.fieldId) ??
      candidates.find(({ frontId }) => frontId === values.frontId);
    if (!stored && !values.frontId) {
      const code = givenFrontId ? 'field_not_in_front' : 'field_without_front';
      return rejectRow(row, createDetail(code, 'field', `No eligible front holds the field "${row.values.field}"`));
    }

    const key = getTicketKey(stored ?? filters[0]);
    const rowNumber = rowNumbersByTicket.get(key);
    if (rowNumber) {
      const params = { ticket: values.ticket, rowNumber, context: 'file' };
      return rejectRow(row, createDetail('duplicate_ticket', 'ticket', `Row ${rowNumber} has the same ticket`, params));
    }
    if (values.grossKg > values.tareKg) rowNumbersByTicket.set(key, row.rowNumber);

    if (!stored) return { row, action: 'create', change: createRecord('delivery', values) };
    const changedValues = listChangedValues(route, stored);
    if (Object.keys(changedValues).length === 0) return { row, action: 'unchanged', stored };
    return { row, action: 'update', stored, change: updateRecord('delivery', stored, changedValues) };
  }

  return async function planRows(rows, loadDeliveries) {
    const routes = rows.map(routeRow);
    const deliveries = await loadDeliveries(routes.flatMap(({ filters = [] }) => filters));
    const storedByTicket = indexBy(deliveries, getTicketKey);
    return routes.map((route) => (route.action ? route : planRoute(route, storedByTicket)));
  };
}
