import assert from 'node:assert/strict';
import { test } from 'node:test';

import iconv from 'iconv-lite';

import { createWorkbook, createZip, parseContent } from './support/importFiles.js';

const HEADER = ['Lote', 'Tablón', 'Variedad', 'Fecha de siembra', 'Soca', 'Distancia entre surcos'];
const ROWS = [
  ['Cañada', '007', 'CP72-2086', '25/03/2023', 'SC1', '1,5'],
  ['Cañada', 'Río – 2', 'CG02-163', '01/02/2024', 'Plantilla', '1,75'],
];
const EXPECTED_FIELDS = [
  { plot: 'Cañada', name: '007', variety: 'CP72-2086', plantingDate: '2023-03-25', ratoon: 1, rowSpacingM: 1.5 },
  { plot: 'Cañada', name: 'Río – 2', variety: 'CG02-163', plantingDate: '2024-02-01', ratoon: 0, rowSpacingM: 1.75 },
];

const joinRows = (rows, delimiter = ';', newline = '\n') => rows.map((cells) => cells.join(delimiter)).join(newline);
const CSV = joinRows([HEADER, ...ROWS]);
const createSheetRows = (serialOffset = 0) => [
  HEADER,
  ['Cañada', { t: 'n', v: 7, z: '000' }, 'CP72-2086', { t: 'n', v: 45010 - serialOffset, z: 'dd/mm/yyyy' }, 1, 1.5],
  [serialOffset ? null : 'Cañada', 'Río – 2', 'CG02-163', { t: 'n', v: 45323 - serialOffset, z: 'm/d/yy' }, 0, 1.75],
];

async function parseValues(...request) {
  const { rows } = await parseContent(...request);
  return rows.map(({ values, errors }) => errors[0]?.code ?? values);
}

const REGISTER_FORMS = {
  'semicolons and decimal commas': CSV,
  'tabs and CRLF': joinRows([HEADER, ...ROWS], '\t', '\r\n'),
  'commas and quotes': joinRows(
    [HEADER, ...ROWS].map((cells) => cells.map((cell) => `"${cell}"`)),
    ',',
  ),
  'spaces around cells': joinRows([HEADER, ...ROWS], ' ; '),
  'UTF-8 with a BOM': `\ufeff${CSV}`,
  'Windows-1252': iconv.encode(CSV, 'windows-1252'),
  'Windows-1252 with its first accent far in': iconv.encode(`${'\n'.repeat(20_000)}${CSV}`, 'windows-1252'),
  'UTF-16LE with a BOM': iconv.encode(CSV, 'utf-16le', { addBOM: true }),
  'UTF-16BE with a BOM': iconv.encode(CSV, 'utf-16be', { addBOM: true }),
  'UTF-16 without a BOM': iconv.encode(CSV, 'utf-16le'),
  'English headers in capitals': joinRows([
    ['PLOT', 'FIELD', 'VARIETY', 'PLANTING_DATE', 'RATOON', 'ROW SPACING (M)'],
    ...ROWS,
  ]),
  'property names as headers': joinRows([Object.keys(EXPECTED_FIELDS[0]), ...ROWS]),
  'a title and a sep line': `sep=;\nMaestro de tablones, zafra 2024, ingenio\nLote:;Cañada\n\n${CSV}`,
  'empty rows and a repeated header': joinRows([HEADER, [], ROWS[0], ['', '', ''], HEADER, ROWS[1], []]),
  'subtotal and totals rows': joinRows([
    HEADER,
    ROWS[0],
    ['Subtotal Cañada', '1'],
    ROWS[1],
    ['', 'TOTAL', '', '', '1'],
  ]),
  'a row of units': joinRows([HEADER, ['-', '-', '-', '-', '', 'm'], ...ROWS]),
  'NUL padding and an exponent': CSV.replace('007', '007\0\0').replace('1,5', '1,50E+00'),
  'codes that are quoted for Excel': CSV.replace('007', '"=""007"""'),
  'spacing in centimetres': CSV.replace('surcos', 'surcos (cm)').replace('1,5', '150').replace('1,75', '175'),
  'a directory inside a zip': createZip({ 'zafra/maestro.csv': CSV, '__MACOSX/zafra/._maestro.csv': '\0' }),
  'XLSX with dates and zero-padded numbers': createWorkbook({
    Notas: [['Sin datos']],
    Maestro: [['Zafra'], [], ...createSheetRows()],
  }),
  'XLSX with 1904 dates and merged cells': createWorkbook(
    { Maestro: createSheetRows(1462) },
    { date1904: true, merges: ['A2:A3'] },
  ),
  'XLSX with text cells': createWorkbook({ Maestro: [HEADER, ...ROWS] }),
  XLS: createWorkbook({ Maestro: createSheetRows() }, { bookType: 'xls' }),
};
for (const [name, content] of Object.entries(REGISTER_FORMS)) {
  test(`a register reads the same: ${name}`, async () => {
    assert.deepEqual(await parseValues('fields', content), EXPECTED_FIELDS);
  });
}

test('a malformed row is reported with its number, and the others are read', async () => {
  const content = 'name,ratoon,spacing\n"open,1,1.5\nB,1,1,5\nC,old,1.5\n3.0019E+12,1,1.5\n"E",2,1.4';
  const { rows } = await parseContent('fields', content);
  assert.deepEqual(
    rows.map(({ rowNumber, errors }) => `${rowNumber} ${errors[0]?.code ?? 'valid'}`),
    ['2 unbalanced_quote', '3 extra_cells', '4 unreadable_ratoon', '5 code_truncated', '6 valid'],
  );
});

test('text that an export guarded against formulas reads back as it was', async () => {
  const values = await parseValues('fields', "name,variety\n'=1+1,'@x\n'Tis,=A1\nTotal,CP72");
  assert.deepEqual(
    values.map(({ name, variety }) => `${name} ${variety}`),
    ['=1+1 @x', "'Tis =A1", 'Total CP72'],
  );
});

test('columnMapping finds an unknown header, and null leaves a column unread', async () => {
  const options = { columnMapping: { name: ' UNIDAD ', variety: 'Clon', ratoon: null } };
  const values = await parseValues('fields', 'Informe\nUnidad;Clon;Soca\n12;CP72;x', options);
  assert.deepEqual(values, [{ name: '12', variety: 'CP72', plot: undefined }]);
});

const createTickets = (weightHeader, weights, date = '2024-03-04') =>
  joinRows([
    ['Boleto', 'Tablón', 'Fecha', weightHeader],
    ...weights.map((weight, index) => [index, 'A', date, weight]),
  ]);

const WEIGHT_FORMS = [
  ['Neto (kg)', ['28.450', '9,100', '30 000'], {}, [28450, 9100, 30000]],
  ['Peso neto', ['28.450', '9.100'], {}, [28450, 9100]],
  ['Peso neto', ['28450', '9100', '31'], {}, [28450, 9100, 31]],
  ['Ton. netas', ['28,450', '9,1'], {}, [28450, 9100]],
  ['TONELADAS', ['28.450', '1,028.5'], {}, [28450, 1028500]],
  ['Net', ['28.45 t', '9100 kg'], {}, [28450, 9100]],
  ['Net', ['28.45'], { weightUnit: 't' }, [28450]],
  ['Net', ['1.028'], { weightUnit: 't', decimalSeparator: ',' }, [1028000]],
];
for (const [header, weights, options, expected] of WEIGHT_FORMS) {
  test(`the weights ${weights.join(' and ')} under "${header}" are kilograms`, async () => {
    const values = await parseValues('deliveries', createTickets(header, weights), options);
    assert.deepEqual(
      values.map(({ netWeight }) => netWeight),
      expected,
    );
  });
}

test('a second header row and an unlabelled totals row are not tickets', async () => {
  for (const header of ['Boleto;Tablón;Fecha;Bruto;Tara\n;;;(kg);(kg)', 'Boleto;Tablón;Fecha;Peso;\n;;;Bruto;Tara']) {
    assert.deepEqual(await parseValues('deliveries', `${header}\n01;A;03/25/2024;30000;10000\n;;;30000;10000`), [
      { ticket: '01', field: 'A', date: { date: '2024-03-25' }, grossWeight: 30000, tareWeight: 10000 },
    ]);
  }
});

const AMBIGUOUS_FILES = [
  [createTickets('Neto', ['28,5'], '03/04/2024 10:00'), { dateOrder: ['dmy', 'mdy'], weightUnit: ['kg', 't'] }],
  [createTickets('Neto', ['28.455', '28.125', '28.5']), { weightUnit: ['kg', 't'] }],
  [createTickets('Neto t', ['28,5', '28.5', '1.028']), { decimalSeparator: [',', '.'] }],
  [createTickets('Carga', ['28000']), { 'columnMapping.netWeight': ['Boleto', 'Tablón', 'Fecha', 'Carga'] }],
  [createWorkbook({ Enero: [['Boleto', 'Fecha']], Febrero: [['Boleto', 'Fecha']] }), { layer: ['Enero', 'Febrero'] }],
];
for (const [content, expected] of AMBIGUOUS_FILES) {
  test(`an ambiguous file asks for ${Object.keys(expected).join(' and ')}`, async () => {
    const { details } = await parseContent('deliveries', content).catch((error) => error);
    assert.deepEqual(Object.fromEntries(details.map(({ path, choices }) => [path, choices])), expected);
  });
}

test('pounds are refused, not read as kilograms', async () => {
  await assert.rejects(parseContent('deliveries', createTickets('Neto (lb)', ['60000'])), {
    code: 'unsupported_weight_unit',
  });
});
