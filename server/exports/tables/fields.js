import { getCaneAgeDays, getFieldStage, getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { FIELD_COLUMNS } from '@zafral/domain/imports/columns.js';

import {
  AREA_COLUMN,
  defineDate,
  defineDateTime,
  defineEnum,
  defineFlag,
  defineNumber,
  defineText,
  PEST_HIGH_HEADERS,
  PLOT_COLUMN,
  PRIORITY_HEADERS,
  RATOON_COLUMN,
  ROW_SPACING_COLUMN,
  STATUS_HEADERS,
  VARIETY_COLUMN,
} from './columns.js';

export const fieldTable = {
  iteratePages: (reader) => reader.iterateFields(),
  columns: [
    PLOT_COLUMN,
    defineText(FIELD_COLUMNS.name.headers, 'name'),
    AREA_COLUMN,
    VARIETY_COLUMN,
    defineDate(FIELD_COLUMNS.plantingDate.headers, 'plantingDate'),
    defineDate(FIELD_COLUMNS.lastCutDate.headers, 'lastCutDate'),
    RATOON_COLUMN,
    ROW_SPACING_COLUMN,
    defineNumber({ en: 'Age (days)', es: 'Edad (días)' }, (field, { today }) => getCaneAgeDays(field, today)),
    defineEnum({ en: 'Stage', es: 'Etapa' }, 'stage', (field, { today }) => getFieldStage(field, today)),
    defineEnum(STATUS_HEADERS, 'fieldStatus', (field, { today }) => getFieldStatus(field, today)),
    defineDateTime({ en: 'Last inspection', es: 'Último monitoreo' }, 'lastInspectionAt'),
    defineFlag(PEST_HIGH_HEADERS, 'pestHigh'),
    defineEnum(PRIORITY_HEADERS, 'priority', 'irrigationPriority'),
  ],
};
