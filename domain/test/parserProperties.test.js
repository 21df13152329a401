import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDaysToDate, countDaysBetween, getLocalDateTime, toInstant } from '../dates.js';
import { normalizeCell, normalizeCsvCell, parseDateCell, parseNumberCell, splitUnit } from '../imports/cells.js';
import { DELIVERY_COLUMNS, FIELD_COLUMNS, matchColumns } from '../imports/columns.js';
import { buildTable, makeNamesUnique } from '../imports/table.js';
import { formatCoordinates, parseCoordinatesInput } from '../input/parseCoordinatesInput.js';
import { parseDateInput } from '../input/parseDateInput.js';
import { formatNumberInput, parseNumberInput } from '../input/parseNumberInput.js';
import { instantSchema } from '../records/schemaParts.js';
import { formatRatoon, parseRatoon } from '../vocabulary/ratoonLabels.js';
import { testProperty } from './support/properties.js';

const TOKENS = [
  ...'0 00 1 12 29 31 60 000 2024 9999 e e+ E N S W O lat lng mar de pm z T kg soca constructor'.split(' '),
  ...['.', ',', ' ', '-', '−', '+', '/', ':', '°', "'", '"', '=', '@', '\0', '\n', '\ud800', '٣', '9'.repeat(400)],
];
const anyTexts = fc.oneof(fc.string({ unit: fc.constantFrom(...TOKENS) }), fc.string({ unit: 'binary' }));
const locales = fc.constantFrom('en', 'es');
const dates = fc.nat(36_000).map((dayCount) => addDaysToDate('1970-01-01', dayCount));
const times = fc.nat(1439).map((minuteCount) => new Date(minuteCount * 60_000).toISOString().slice(11, 16));
const createAngles = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

testProperty('any text parses to a value of the expected kind, or is refused', anyTexts, locales, (text, locale) => {
  for (const value of [parseNumberInput(text, { locale }), parseNumberCell(splitUnit(normalizeCsvCell(text)).amount)])
    assert.ok(value === null || Number.isNaN(value) || Number.isFinite(value));
  for (const date of [parseDateInput(text), parseDateCell(normalizeCell(text))?.date].filter(Boolean))
    assert.equal(new Date(date).toISOString().slice(0, 10), date);
  const { position, error } = parseCoordinatesInput(text);
  assert.ok(error ?? (Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90));
  assert.ok(Number.isInteger(parseRatoon(normalizeCell(text)) ?? 0));
});

testProperty('a grouped number reads back', fc.integer(), fc.nat(4), locales, (digits, decimalCount, locale) => {
  const value = Number(`${digits}e-${decimalCount}`);
  const text = value.toLocaleString(locale, { useGrouping: true, minimumFractionDigits: decimalCount });
  assert.equal(parseNumberInput(text, { locale }), value);
  assert.equal(parseNumberCell(splitUnit(`${text} kg`).amount, locale === 'es' ? ',' : '.'), value);
});

testProperty('a whole number reads the same in both languages', fc.nat(), locales, locales, (value, writer, locale) => {
  assert.equal(
    parseNumberInput(value.toLocaleString(writer, { useGrouping: true }), { locale, isInteger: true }),
    value,
  );
});

testProperty(
  'in a range under 1,000 either separator is decimal',
  fc.nat(999_000),
  locales,
  locales,
  (digits, writer, locale) => {
    assert.equal(parseNumberInput(formatNumberInput(digits / 1000, writer), { locale, max: 999 }), digits / 1000);
  },
);

testProperty(
  'a written date reads back',
  dates,
  times,
  fc.constantFrom('/', '-', '.', ' '),
  (date, time, separator) => {
    const [year, month, day] = date.split('-');
    const formatDate = (locale, dateStyle) => new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
    const cases = [
      [date, 'mdy'],
      [[day, month, year.slice(2)].join(separator), 'dmy'],
      [[Number(month), Number(day), year].join(separator), 'mdy'],
      ...['en-US', 'en-GB', 'es'].flatMap((locale) => ['medium', 'long'].map((style) => [formatDate(locale, style)])),
    ];
    for (const [text, dateOrder] of cases) {
      assert.equal(parseDateInput(text, { dateOrder }), date);
      assert.deepEqual(parseDateCell(`${text} ${time}`, dateOrder), { date, time: `${time}:00`, offset: undefined });
    }
    assert.deepEqual(parseDateCell(countDaysBetween('1899-12-30', date)), { date });
  },
);

const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
testProperty(
  'a farm time converts to an instant with that farm time',
  dates,
  times,
  timeZones,
  (date, time, timeZone) => {
    const localDateTime = getLocalDateTime(`${date}T${time}Z`, timeZone);
    assert.equal(getLocalDateTime(toInstant(...localDateTime.split('T'), timeZone), timeZone), localDateTime);
  },
);

testProperty('an instant needs no seconds, and no colon in its offset', dates, times, (date, time) => {
  assert.equal(instantSchema.parse(`${date}T${time}-0430`), new Date(`${date}T${time}:00-04:30`).toISOString());
});

const boundaryDates = fc.constantFrom('1899-12-31', '1900-01-01', '2199-12-31', '2200-01-01');
testProperty(
  'an accepted instant is accepted again',
  boundaryDates,
  times,
  fc.constantFrom('+', '-'),
  times,
  (date, time, sign, offset) => {
    const instant = instantSchema.safeParse(`${date}T${time}:00${sign}${offset}`).data;
    assert.equal(instantSchema.safeParse(instant).data, instant);
  },
);

testProperty('written coordinates read back', createAngles(180), createAngles(90), (lng, lat) => {
  function formatAngle(angle, hemispheres) {
    const secondCount = Math.round(Math.abs(angle) * 360_000) / 100;
    const [degrees, minutes] = [Math.floor(secondCount / 3600), Math.floor(secondCount / 60) % 60];
    return `${degrees}°${minutes}'${(secondCount % 60).toFixed(2)}"${hemispheres[Number(angle < 0)]}`;
  }
  const decimalText = formatCoordinates([lng, lat]);
  const texts = [
    decimalText,
    decimalText.replaceAll('.', ','),
    decimalText.replace(',', ';').replaceAll('.', ','),
    `geo:${decimalText.replace(' ', '')}`,
    `${formatAngle(lat, 'NS')} ${formatAngle(lng, 'EW')}`,
    `${formatAngle(lng, 'EO')} ${formatAngle(lat, 'NS')}`.replaceAll('.', ','),
  ];
  for (const text of texts) {
    const { position } = parseCoordinatesInput(text);
    assert.ok(Math.hypot(position[0] - lng, position[1] - lat) < 1e-5, text);
  }
});

testProperty('a ratoon label reads back', fc.nat(99), locales, (ratoon, language) => {
  assert.equal(parseRatoon(formatRatoon(ratoon, language).toUpperCase()), ratoon);
});

const headerRows = fc
  .tuple(fc.constantFrom(FIELD_COLUMNS, DELIVERY_COLUMNS), locales)
  .chain(([columns, language]) =>
    fc
      .shuffledSubarray(Object.keys(columns), { minLength: 2 })
      .map((properties) => ({ columns, language, properties })),
  );
const restylers = fc.constantFrom(
  (text) => text.toUpperCase(),
  (text) => text.normalize('NFD'),
  (text) => text.replaceAll(' ', '_'),
);
testProperty(
  'headers are found under titles, in any order and style',
  headerRows,
  restylers,
  fc.nat(5),
  (row, restyle, titleCount) => {
    const { columns, language, properties } = row;
    const headers = properties.map((property) => restyle(columns[property].headers[language]));
    const cellRows = [...Array(titleCount).fill(['Zafra 2024']), headers, headers.map((_header, index) => index)];
    const grid = cellRows.map((cells, index) => ({ rowNumber: index + 1, cells }));
    assert.deepEqual(buildTable(grid, { columns, columnMapping: {} }), { columnNames: headers, rows: grid.slice(-1) });
    assert.deepEqual(
      matchColumns(columns, headers),
      Object.fromEntries(properties.map((property, index) => [property, headers[index]])),
    );
  },
);

testProperty('column and layer names become unique', fc.array(fc.constantFrom('A', 'A (2)', 'A (3)', 'B')), (names) => {
  assert.equal(new Set(makeNamesUnique(names)).size, names.length);
});
