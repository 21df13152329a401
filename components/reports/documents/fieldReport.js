import { buildFileStem } from '@zafral/domain/exports/catalog.js';
import { getFieldStage, getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { QUANTITY_DECIMAL_COUNT } from '@zafral/domain/tasks/inputQuantity.js';
import { compareNames, compareValues, joinDetails } from '@zafral/domain/text.js';
import { formatRatoon } from '@zafral/domain/vocabulary/ratoonLabels.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { HISTORY_ENTRY_TYPES } from '../../fields/historyEntryTypes.js';
import { getTaskTitle } from '../../tasks/index.js';
import { renderBadge, renderDocument, renderFacts, renderSection, renderTable } from './layout.js';
import { renderMarkup } from './markup.js';
import { renderMap } from './renderMap.js';

/** `renderTable`, with each header given as its key under `columns` in the locale. */
const renderRows = (rows, t, columns) =>
  renderTable(
    rows,
    columns.map(([key, ...column]) => [t(`reports:columns.${key}`), ...column]),
  );

function renderOverview({ field, periodLabel, today }, context) {
  const { t, format } = context;
  const facts = renderFacts([
    [t('farms:stats.area'), format.formatHectares(field.areaHa)],
    [t('fields:facts.variety'), field.variety || t('fields:facts.notRecorded')],
    [t('fields:facts.crop'), formatRatoon(field.ratoon, format.language)],
    [t('fields:facts.rowSpacing'), format.formatQuantity(field.rowSpacingM, 'm')],
    [t('fields:facts.plantingDate'), format.formatDate(field.plantingDate)],
    [t('fields:facts.lastCutDate'), format.formatDate(field.lastCutDate)],
    [t('reports:field.stage'), t(`vocabulary:stage.${getFieldStage(field, today)}`)],
    [t('reports:columns.status'), t(`vocabulary:fieldStatus.${getFieldStatus(field, today)}`)],
    [t('reports:period.name'), periodLabel],
  ]);
  return renderMarkup`<div class="overview">${renderMap(field, { height: 250 }, context)}${facts}</div>`;
}

const renderCuts = (cuts, { t, format }) =>
  renderRows(cuts, t, [
    [
      'date',
      'date',
      (cut) => joinDetails([format.formatDate(cut.startDate), cut.isInProgress && t('reports:field.cutting')]),
    ],
    [
      'cane',
      'text',
      ({ variety, ratoon }) => joinDetails([variety, ratoon !== null && formatRatoon(ratoon, format.language)]),
    ],
    ['estimate', 'number', (cut) => format.formatTonnes(cut.estimateTonnes, { decimals: 2 })],
    ['delivered', 'number', (cut) => format.formatTonnes(cut.tonnes, { decimals: 2 })],
    ['yield', 'number', (cut) => renderMarkup`<b>${format.formatQuantity(cut.tPerHa, 't/ha', { decimals: 2 })}</b>`],
  ]);

function renderInputs(inputTotals, { t, format, findRecord }) {
  const totals = inputTotals
    .map((total) => ({ ...total, product: findRecord('product', total.productId) }))
    .filter(({ product }) => product)
    .sort((first, second) => compareNames(first.product.name, second.product.name));
  if (totals.length === 0) return null;
  const lines = totals
    .flatMap(({ product, lines: productLines }) => productLines.map((line) => ({ ...line, product })))
    .sort((first, second) => compareValues(second.input.date, first.input.date));
  const formatAmount = (amount, unit) =>
    format.formatQuantity(amount || null, unit, { maxDecimals: QUANTITY_DECIMAL_COUNT });
  const productColumn = ['product', 'text', ({ product }) => renderMarkup`<b>${product.name}</b>`];
  const quantityColumns = ['appliedQty', 'plannedQty'].map((key) => [
    key,
    'number',
    (row) => formatAmount(row[key], row.product.unit),
  ]);
  const totalsTable = renderRows(totals, t, [
    productColumn,
    ['kind', 'text', ({ product }) => t(`vocabulary:productCategory.${product.category}`)],
    ...quantityColumns,
  ]);
  const linesTable = renderRows(lines, t, [
    ['date', 'date', ({ input }) => format.formatDate(input.date)],
    productColumn,
    ['task', 'text', ({ task }) => getTaskTitle(task, t)],
    ['rate', 'number', ({ input, product }) => formatAmount(input.ratePerHa, `${product.unit}/ha`)],
    ...quantityColumns,
  ]);
  return [
    renderSection(t('reports:field.inputTotals'), totalsTable),
    renderSection(t('reports:field.inputLines'), linesTable),
  ];
}

function renderTimeline({ timeline, today }, context) {
  const { t, format } = context;
  const describeEntry = ({ typeName, record, count, netKg }) =>
    typeName === 'delivery'
      ? { title: t('reports:deliveryCount', { count }), details: [format.formatTonnes(toTonnes(netKg))] }
      : HISTORY_ENTRY_TYPES[typeName].describe(record, { ...context, today });
  return renderRows(
    timeline.map((entry) => ({ date: entry.date, ...describeEntry(entry) })),
    t,
    [
      ['date', 'date', ({ date }) => format.formatDate(date)],
      ['record', 'text', ({ title }) => renderMarkup`<b>${title}</b>`],
      ['details', 'text', ({ details }) => joinDetails(details)],
      ['status', 'number', ({ badge }) => renderBadge(badge)],
    ],
  );
}

/** Returns `{html, fileStem}` for the `report` of `useFieldReport`. `context.t` is bound to 'fields'. */
export function buildFieldReport(report, context) {
  const { t } = context;
  const { field, cuts, inputTotals, today } = report;
  const title = t('reports:field.title');
  const content = [
    renderOverview(report, context),
    renderSection(t('reports:field.cuts'), renderCuts(cuts, context)),
    renderInputs(inputTotals, context),
    renderSection(
      t('history.title'),
      renderTimeline(report, context) ?? renderMarkup`<p>${t('history.emptyTitle')}</p>`,
    ),
  ];
  return {
    html: renderDocument({ title, field, content }, context),
    fileStem: buildFileStem([title, field.name, today]),
  };
}
