import { listCutResults } from '@zafral/domain/harvest/seasonResults.js';
import { DELIVERY_COLUMNS } from '@zafral/domain/imports/columns.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { compareNames, compareValues } from '@zafral/domain/text.js';

import {
  AREA_COLUMN,
  AUTHOR_COLUMN,
  DATE_COLUMN,
  defineDate,
  defineDateTime,
  defineDecimal,
  defineFlag,
  defineName,
  defineNumber,
  defineText,
  getTypeHeaders,
  LAND_COLUMNS,
  RATOON_COLUMN,
  ROW_SPACING_COLUMN,
  VARIETY_COLUMN,
} from './columns.js';

const ESTIMATE_HEADERS = { en: 'Estimate (t)', es: 'Estimado (t)' };
const YIELD_COLUMN = defineDecimal({ en: 'Yield (t/ha)', es: 'Rendimiento (TCH)' }, 'tPerHa');

const compareDeliveries = (first, second) =>
  compareValues(first.date, second.date) || compareNames(first.ticket, second.ticket);

export const yieldEstimateTable = {
  iteratePages: (reader) => reader.iterateHistory('yieldEstimate', ['field', 'plot', 'author']),
  columns: [
    DATE_COLUMN,
    ...LAND_COLUMNS,
    defineDecimal({ en: 'Stalks per metre', es: 'Tallos por metro' }, 'stalksPerM'),
    defineNumber({ en: 'Stalk weight (kg)', es: 'Peso del tallo (kg)' }, (row) => roundTo(row.stalkWeightKg, 3)),
    defineNumber({ en: 'Samples', es: 'Muestras' }, ({ samples }) => samples.length || null),
    ROW_SPACING_COLUMN,
    AREA_COLUMN,
    YIELD_COLUMN,
    defineDecimal(ESTIMATE_HEADERS, 'tonnes'),
    AUTHOR_COLUMN,
  ],
};

export const deliveryTable = {
  iteratePages: (reader) => reader.iterateHistory('delivery', ['field', 'plot', 'front', 'author'], compareDeliveries),
  columns: [
    defineDateTime(DELIVERY_COLUMNS.date.headers, 'date'),
    defineText(DELIVERY_COLUMNS.ticket.headers, 'ticket'),
    ...LAND_COLUMNS,
    defineName(getTypeHeaders('harvestFront'), 'front'),
    defineText(DELIVERY_COLUMNS.truck.headers, 'truck'),
    defineNumber(DELIVERY_COLUMNS.grossWeight.headers, 'grossKg'),
    defineNumber(DELIVERY_COLUMNS.tareWeight.headers, 'tareKg'),
    defineNumber(DELIVERY_COLUMNS.netWeight.headers, 'netKg'),
    defineFlag({ en: 'Partial cut', es: 'Corte parcial' }, 'isPartialCut'),
    AUTHOR_COLUMN,
  ],
};

export const seasonResultTable = {
  async *iteratePages(reader, request) {
    for await (const fields of reader.iterateFields()) {
      yield fields.flatMap((field) =>
        listCutResults(field, request).map((cut) => ({ ...cut, field, plot: field.plot })),
      );
    }
  },
  columns: [
    ...LAND_COLUMNS,
    defineDate({ en: 'Cut start', es: 'Inicio del corte' }, 'startDate'),
    defineDate({ en: 'Cut end', es: 'Fin del corte' }, 'endDate'),
    VARIETY_COLUMN,
    RATOON_COLUMN,
    AREA_COLUMN,
    defineDecimal({ en: 'Cane (t)', es: 'Caña (t)' }, 'tonnes'),
    YIELD_COLUMN,
    defineDecimal({ en: 'Age (months)', es: 'Edad (meses)' }, 'ageMonths'),
    defineDecimal({ en: 'Yield per month (t/ha)', es: 'Rendimiento mensual (TCHM)' }, 'tPerHaPerMonth'),
    defineDecimal(ESTIMATE_HEADERS, 'estimateTonnes'),
    defineDecimal({ en: 'Against estimate (%)', es: 'Diferencia con el estimado (%)' }, 'estimateDifferencePct'),
    defineFlag({ en: 'Still cutting', es: 'En corte' }, 'isInProgress'),
  ],
};
