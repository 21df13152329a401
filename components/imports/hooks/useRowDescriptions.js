// A description is `{title, subtitle, changes}`; a change is `{label, from, to}`.
import { formatRatoon } from '@zafral/domain/vocabulary/ratoonLabels.js';
import { useTranslation } from 'react-i18next';
import { MISSING_VALUE } from '../../../services/i18n/createFormat.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordStore } from '../../../services/records/hooks.js';

/** `formatters` has, by record property, `[column property, formatValue]`. */
function createDescriber(t, formatters, titleProperty, subtitleProperties) {
  const formatValue = (values, property) =>
    (values[property] ?? '') === '' ? null : formatters[property][1](values[property]);
  return ({ record, previous = {} }) => {
    const changedProperties = Object.keys(previous).filter((property) => previous[property] !== record[property]);
    return {
      title: record[titleProperty],
      subtitle: subtitleProperties
        .filter((property) => !changedProperties.includes(property))
        .map((property) => formatValue(record, property))
        .filter(Boolean)
        .join(' · '),
      changes: changedProperties.map((property) => ({
        label: t(`properties.${formatters[property][0]}`),
        from: formatValue(previous, property),
        to: formatValue(record, property) ?? MISSING_VALUE,
      })),
    };
  };
}

export function useFieldDescriber() {
  const { t, i18n } = useTranslation('imports');
  const { formatHectares, formatDate, formatQuantity } = useFormat();
  const formatters = {
    plotName: ['plot', String],
    areaHa: ['area', formatHectares],
    variety: ['variety', String],
    plantingDate: ['plantingDate', formatDate],
    lastCutDate: ['lastCutDate', formatDate],
    ratoon: ['ratoon', (ratoon) => formatRatoon(ratoon, i18n.resolvedLanguage)],
    rowSpacingM: ['rowSpacingM', (spacing) => formatQuantity(spacing, 'm')],
  };
  return createDescriber(t, formatters, 'name', [
    'areaHa',
    'plotName',
    'variety',
    'plantingDate',
    'ratoon',
    'rowSpacingM',
  ]);
}

export function useDeliveryDescriber() {
  const { t } = useTranslation('imports');
  const store = useRecordStore();
  const { formatDate, formatQuantity } = useFormat();
  const formatKilograms = (weightKg) => formatQuantity(weightKg, 'kg');
  const formatters = {
    ticket: ['ticket', String],
    fieldId: ['field', (id) => store.getRecord('field', id)?.name],
    day: ['date', formatDate],
    netKg: ['netWeight', formatKilograms],
    grossKg: ['grossWeight', formatKilograms],
    tareKg: ['tareWeight', formatKilograms],
    truck: ['truck', String],
  };
  return createDescriber(t, formatters, 'ticket', ['netKg', 'fieldId', 'day', 'truck']);
}
