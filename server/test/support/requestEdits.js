// Turns a valid request into an unusual one, by replacing values at any depth.
import fc from 'fast-check';

const NESTING_DEPTH = 20_000;
// JSON that `JSON.stringify` cannot write, by the string that stands for it.
const RAW_JSON = {
  '<infinity>': '1e999',
  '<negative zero>': '-0',
  '<nested arrays>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<nested objects>': `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  '<prototype>': '{"__proto__":{"id":1},"constructor":null,"toString":1,"valueOf":1,"length":1e9}',
};
const NUMBERS = [
  0,
  1,
  -1,
  0.004,
  1.005,
  5e-324,
  1e-7,
  90,
  99,
  -180,
  180,
  400,
  999,
  1e6,
  1e7,
  2 ** 31,
  2 ** 53,
  1.7e308,
];
const DATES = '0000-01-01 1899-12-31 1900-01-01 2023-02-29 2024-02-29 2024-13-01 2199-12-31 9999-12-31'.split(' ');
const TIMES = ['00:00:00Z', '00:00:00+23:59', '23:59:59.999999-23:59', '23:59:60Z', '24:00:00Z', '12:00'];
const INSTANTS = DATES.flatMap((date) => TIMES.map((time) => `${date}T${time}`));
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\\u0000', '\ud800', '\udc00a', '\uffff\x01', '%', '../..', '=1+1', '"\',;\r\n<&]]>'],
  ...['__proto__', 'constructor', 'null', 'NaN', 'Etc/GMT-14', 'a\0@example.com', 'ñ@ñ.example'],
  ...['İ'.repeat(200), `a${'🌱'.repeat(150)}`, 'a'.repeat(201)],
];
const OTHER_VALUES = [undefined, null, true, false, [], [null], [[]], [{}], {}, ...Object.keys(RAW_JSON)];

export const editsArbitrary = fc.noBias(
  fc.array(fc.record({ pathIndex: fc.nat(), poolIndex: fc.nat(), valueIndex: fc.nat() }), {
    minLength: 1,
    maxLength: 2,
  }),
);

const isContainer = (value) => typeof value === 'object' && value !== null;
const pickItem = (items, index) => items[index % items.length];

/** Lists `{container, key, schema}` for each value in `container`, and for each property that only `schema` has. */
function listSlots(container, schema = {}) {
  const { properties = {}, items } = schema.anyOf?.[0] ?? schema.contentSchema ?? schema;
  const keys = new Set([...Object.keys(container), ...Object.keys(properties)]);
  return [...keys].flatMap((key) => {
    const slot = { container, key, schema: properties[key] ?? items };
    return [slot, ...(isContainer(container[key]) ? listSlots(container[key], slot.schema) : [])];
  });
}

/** Values of the slot's own type. Many pass the schema, and so reach the rules and the database. */
function listSimilarValues({ container, key, schema }, ids) {
  const { type, format, enum: members, minimum, maximum } = schema?.anyOf?.[0] ?? schema ?? {};
  const types = [type ?? typeof container[key]].flat();
  if (types.includes('number') || types.includes('integer')) return [minimum, maximum, ...NUMBERS];
  if (types.includes('boolean')) return [true, false];
  return members ?? { date: DATES, 'date-time': INSTANTS, uuid: ids }[format] ?? TEXTS;
}

/** Returns a copy of `value`, which the JSON Schema `schema` describes, with `edits` applied. */
export function applyEdits(value, schema, edits, knownIds) {
  const copy = JSON.parse(JSON.stringify(value));
  const slots = listSlots(copy, schema);
  const ids = [...knownIds, ...knownIds.map((id) => id.toUpperCase()), '00000000-0000-0000-0000-000000000000'];
  for (const { pathIndex, poolIndex, valueIndex } of edits) {
    const slot = pickItem(slots, pathIndex);
    const similarValues = listSimilarValues(slot, ids);
    const pools = [similarValues, similarValues, OTHER_VALUES, [...NUMBERS, ...DATES, ...TEXTS]];
    slot.container[slot.key] = pickItem(pickItem(pools, poolIndex), valueIndex);
  }
  return copy;
}

export const serializeJson = (value) =>
  JSON.stringify(value)?.replace(/"(<[a-z ]+>)"/g, (text, placeholder) => RAW_JSON[placeholder] ?? text);

/** The form of `value` in a path, a query string or a multipart body. */
export const serializeText = (value) =>
  (typeof value === 'string' ? value : (serializeJson(value) ?? '')).toWellFormed();
