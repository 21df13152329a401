import { computeAreaHa } from '@zafral/domain/geometry/area.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { getPickListLabel } from '@zafral/domain/vocabulary/pickLists.js';
import isDeepEqual from 'fast-deep-equal';
import { MISSING_VALUE } from '../../services/i18n/createFormat.js';

const DATE_LENGTH = 10;
const DATE_PROPERTY_PATTERN = /^(at|date)$|(At|Date)$/;
const MAX_DECIMAL_COUNT = 6;

// The vocabulary list that names the values of a property, by `<container>.<property>` or by property alone.
const VOCABULARY_LISTS = {
  'task.type': 'taskType',
  'task.status': 'taskStatus',
  'harvestFront.status': 'frontStatus',
  'calendarItem.state': 'calendarState',
  'alert.state': 'alertState',
  category: 'productCategory',
  ...Object.fromEntries(
    ['role', 'taskType', 'anchor', 'severity', 'leafRolling', 'soilMoisture', 'priority'].map((name) => [name, name]),
  ),
};
const PICK_LIST_NAMES = { 'weeds.species': 'weed', 'pests.name': 'pest', 'diseases.name': 'disease' };
const RING_PROPERTIES = ['boundary', 'additionalOuterRings', 'innerRings'];
export const HIDDEN_PROPERTIES = ['itemId', 'templateItemId'];

const isEmpty = (value) => (value ?? '').length === 0;

export const formatDateValue = (value, format, timeZone) =>
  value.length === DATE_LENGTH ? format.formatDate(value) : format.formatDateTime(value, timeZone);

/** Returns what growers call `record`, or '' for a record that has no name. */
export const getRecordName = ({ name, title, ticket, caption, email, type }, t) =>
  name || title || ticket || caption || email || (type ? t(`vocabulary:taskType.${type}`) : '');

function formatRings(rings, { t, format }) {
  const [boundary, ...additionalOuterRings] = rings;
  const area = format.formatHectares(computeAreaHa({ boundary, additionalOuterRings, innerRings: [] }));
  return t('value.rings', { area, pointCount: rings.flat().length });
}

function formatObject(containerName, object, context) {
  return Object.entries(object)
    .filter(([property, value]) => !isEmpty(value) && !HIDDEN_PROPERTIES.includes(property))
    .map(
      ([property, value]) =>
        `${context.t(`property.${property}`)}: ${formatValue(containerName, property, value, context)}`,
    )
    .join('\n');
}

/** Formats one property of a record, or of an object within it. `context` is `{t, format, timeZone}`. */
export function formatValue(containerName, property, value, context) {
  const { t, format, timeZone } = context;
  if (isEmpty(value)) return MISSING_VALUE;
  const path = `${containerName}.${property}`;
  const vocabularyList = VOCABULARY_LISTS[path] ?? VOCABULARY_LISTS[property];
  if (vocabularyList) return t(`vocabulary:${vocabularyList}.${value}`);
  if (PICK_LIST_NAMES[path]) return getPickListLabel(PICK_LIST_NAMES[path], value, format.language);
  if (RING_PROPERTIES.includes(property)) return formatRings(property === 'boundary' ? [value] : value, context);
  if (Array.isArray(value)) return value.map((item) => formatObject(property, item, context)).join('\n\n');
  if (typeof value === 'object') return formatObject(property, value, context);
  if (typeof value === 'boolean') return t(value ? 'value.yes' : 'value.no');
  if (typeof value === 'number') return format.formatNumber(value, { maxDecimals: MAX_DECIMAL_COUNT });
  return DATE_PROPERTY_PATTERN.test(property) ? formatDateValue(value, format, timeZone) : value;
}

/** Lists the properties worth a row: those that differ between two versions, or those that one version fills in. */
export function listShownProperties(typeName, [first, second]) {
  return getRecordType(typeName).writableProperties.filter((property) => {
    if (HIDDEN_PROPERTIES.includes(property)) return false;
    return second
      ? !isDeepEqual(first[property], second[property])
      : !isEmpty(first[property]) && first[property] !== false;
  });
}
