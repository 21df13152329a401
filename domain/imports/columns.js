// The columns that an export writes and an import recognises.
import { memoizeByRecord } from '../memoize.js';
import { normalizeSearchText } from '../text.js';

/** `aliases` are other headers for the column, most specific first. Case, accents and punctuation do not count. */
const defineColumn = (en, es, aliases) => ({ headers: { en, es }, aliases: aliases.split(', ') });

const FIELD_ALIASES = 'field name, nombre tablon, suerte, campo, talhao, parcela, pante, paddock';

const plot = defineColumn('Plot', 'Lote', 'plot name, nombre lote, bloque, block, sector');

export const FIELD_COLUMNS = {
  plot,
  name: defineColumn('Field', 'Tablón', `${FIELD_ALIASES}, name, nombre, nome, code, codigo`),
  variety: defineColumn('Variety', 'Variedad', 'variedade, variedad cana, cane variety, cultivar, var'),
  plantingDate: defineColumn(
    'Planting date',
    'Fecha de siembra',
    'siembra, f siembra, fec siembra, fecha plantacion, plantacion, planted, planting, plant date, date planted',
  ),
  lastCutDate: defineColumn(
    'Last cut date',
    'Fecha del último corte',
    'ultimo corte, ult corte, fecha ult corte, fecha corte, f corte, fec corte, ultima cosecha, fecha cosecha, ' +
      'last cut, cut date, last harvest, last harvest date, harvest date',
  ),
  ratoon: defineColumn('Ratoon', 'Soca', 'socas, ciclo, clase, cepa, crop class'),
  rowSpacingM: defineColumn(
    'Row spacing (m)',
    'Distancia entre surcos (m)',
    'distancia surcos, dist surcos, entre surcos, espaciamiento, distanciamiento, spacing',
  ),
};

export const DELIVERY_COLUMNS = {
  ticket: defineColumn('Ticket', 'Boleto', 'boleta, tiquete, tique, remision, guia, romana, docket'),
  plot,
  field: defineColumn('Field', 'Tablón', FIELD_ALIASES),
  date: defineColumn(
    'Date',
    'Fecha',
    'date time, fecha hora, delivery date, fecha entrega, fecha pesaje, fecha entrada, fecha ingreso, dia, day',
  ),
  grossWeight: defineColumn('Gross (kg)', 'Bruto (kg)', 'gross weight, peso bruto, p bruto, brutas, brutos'),
  tareWeight: defineColumn('Tare (kg)', 'Tara (kg)', 'tare weight, peso tara, p tara'),
  netWeight: defineColumn(
    'Net (kg)',
    'Neto (kg)',
    'net weight, peso neto, p neto, netas, netos, toneladas, tonnes, kilos, peso, weight',
  ),
  truck: defineColumn('Truck', 'Camión', 'placa, placas, matricula, patente, vehiculo, vehicle, plate'),
};

const FILLER_WORDS = new Set('de del la el y of and n no nro num numero number cod codigo code id'.split(' '));
const UNIT_WORDS = {
  kg: 'kg kgs kilo kilos kilogramos kilograms',
  t: 't tm tn ton tons tonelada toneladas tonne tonnes',
  lb: 'lb lbs libras pounds',
  qq: 'qq quintales',
  m: 'm mt mts metros metres meters',
  cm: 'cm',
};
const UNITS_BY_WORD = new Map(
  Object.entries(UNIT_WORDS).flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit])),
);
// A shapefile cuts its column names to this length.
const DBF_NAME_LENGTH = 10;

const splitWords = (text) => normalizeSearchText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/[a-z\d]+/g) ?? [];

/** Returns the unit that a header or a cell's suffix names: 'kg', 't', 'lb', 'qq', 'm', 'cm' or undefined. */
export const findUnit = (text) => UNITS_BY_WORD.get(splitWords(text).find((word) => UNITS_BY_WORD.has(word)));

function getHeaderKey(header) {
  const words = splitWords(header);
  return words.filter((word) => !FILLER_WORDS.has(word) && !UNITS_BY_WORD.has(word)).join('') || words.join('');
}

const listKnownKeys = memoizeByRecord(({ headers, aliases }) => [headers.en, headers.es, ...aliases].map(getHeaderKey));

/** Returns `{property: columnName}` for the properties of `columns` that one of `columnNames` stands for. */
export function matchColumns(columns, columnNames) {
  const candidates = columnNames.map((name) => ({ name, key: getHeaderKey(name) }));
  const isTruncationOf = (fullKey, { name, key }) =>
    name.length === DBF_NAME_LENGTH && key.length >= DBF_NAME_LENGTH - 2 && fullKey.startsWith(key);
  const findCandidate = (key) =>
    candidates.find((candidate) => candidate.key === key || isTruncationOf(key, candidate));
  const mapping = {};
  for (const [property, column] of Object.entries(columns)) {
    const key = listKnownKeys(column).find(findCandidate);
    if (key) mapping[property] = findCandidate(key).name;
  }
  return mapping;
}
