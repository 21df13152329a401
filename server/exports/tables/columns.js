// A table is `{iteratePages(reader, request), columns}`. A column's `source` is the name of a record's property, or a
// function of `(record, request)`. Its `headers` are by language.
import { getLocalDateTime } from '@zafral/domain/dates.js';
import { DELIVERY_COLUMNS, FIELD_COLUMNS } from '@zafral/domain/imports/columns.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { VOCABULARIES } from '@zafral/domain/vocabulary/pickLists.js';

function defineColumn(type, headers, source, convertValue = (value) => value) {
  return {
    type,
    headers,
    /** Returns a string or a number, or null for an empty cell. */
    getCell(record, request) {
      const value = (typeof source === 'string' ? record[source] : source(record, request)) ?? '';
      return value === '' ? null : convertValue(value, request);
    },
  };
}

const FLAG_LABELS = { en: { true: 'Yes', false: 'No' }, es: { true: 'Sí', false: 'No' } };

export const defineText = (headers, source) => defineColumn('text', headers, source);

export const defineNumber = (headers, source) => defineColumn('number', headers, source);

/** A computed number, rounded to two decimals. */
export const defineDecimal = (headers, source) => defineColumn('decimal', headers, source, (value) => roundTo(value));

/** Cells are 'YYYY-MM-DD'. */
export const defineDate = (headers, source) => defineColumn('date', headers, source);

/** Cells are 'YYYY-MM-DD HH:mm' in farm time. */
export const defineDateTime = (headers, source) =>
  defineColumn('dateTime', headers, source, (instant, { farm }) =>
    getLocalDateTime(instant, farm.timeZone).replace('T', ' '),
  );

export const defineFlag = (headers, source) =>
  defineColumn('text', headers, source, (value, { language }) => FLAG_LABELS[language][value]);

/** An enum value, written as its label in `vocabularyGroup`. */
export const defineEnum = (headers, vocabularyGroup, source) =>
  defineColumn('text', headers, source, (value, { language }) => VOCABULARIES[language][vocabularyGroup][value]);

/** The name of the record that `relation` refers to. */
export const defineName = (headers, relation) => defineText(headers, (record) => record[relation]?.name);

export const getTypeHeaders = (typeName) => ({
  en: VOCABULARIES.en.recordType[typeName],
  es: VOCABULARIES.es.recordType[typeName],
});

export const DATE_HEADERS = DELIVERY_COLUMNS.date.headers;
export const STATUS_HEADERS = { en: 'Status', es: 'Estado' };
export const NOTES_HEADERS = { en: 'Notes', es: 'Notas' };
export const PEST_HIGH_HEADERS = { en: 'Pest high', es: 'Plaga alta' };
export const PRIORITY_HEADERS = { en: 'Irrigation priority', es: 'Prioridad de riego' };

export const PLOT_COLUMN = defineName(FIELD_COLUMNS.plot.headers, 'plot');
export const LAND_COLUMNS = [PLOT_COLUMN, defineName(FIELD_COLUMNS.name.headers, 'field')];
export const DATE_COLUMN = defineDate(DATE_HEADERS, 'date');
export const AREA_COLUMN = defineDecimal({ en: 'Area (ha)', es: 'Área (ha)' }, 'areaHa');
export const VARIETY_COLUMN = defineText(FIELD_COLUMNS.variety.headers, 'variety');
export const RATOON_COLUMN = defineNumber(FIELD_COLUMNS.ratoon.headers, 'ratoon');
export const ROW_SPACING_COLUMN = defineNumber(FIELD_COLUMNS.rowSpacingM.headers, 'rowSpacingM');
export const AUTHOR_COLUMN = defineName({ en: 'Recorded by', es: 'Registrado por' }, 'author');
