import { sumBy } from '@zafral/domain/numbers.js';
import { compareNames, joinDetails } from '@zafral/domain/text.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { HISTORY_ENTRY_TYPES } from '../../fields/historyEntryTypes.js';
import { getTaskTitle } from '../../tasks/index.js';
import { getFieldTitle } from './getFieldTitle.js';

// Keeps the text short enough for a chat message. A heading's total still covers every line.
const MAX_SECTION_LINE_COUNT = 25;

const formatLine = (subject, details) => `${subject}: ${joinDetails(details)}`;

function formatFieldLine(fieldId, details, { t, findRecord }) {
  const field = findRecord('field', fieldId);
  return field && formatLine(`${getFieldTitle(field, t)} (${findRecord('plot', field.plotId)?.name})`, details);
}

function describeWork({ work }, context) {
  const { t, format, findRecord, date } = context;
  const isFinishedOnDate = (task) => task.status === 'done' && task.summary.progressDays.at(-1)?.date === date;
  return {
    heading: t('reports:summary.work', { total: format.formatHectares(sumBy(work, ({ ha }) => ha)) }),
    lines: work.map(({ fieldId, task, ha }) =>
      formatFieldLine(
        fieldId,
        [
          getTaskTitle(task, t),
          format.formatHectares(ha),
          findRecord('crew', task.crewId)?.name,
          isFinishedOnDate(task) && t('reports:summary.finished'),
        ],
        context,
      ),
    ),
  };
}

const describeInputs = ({ inputs }, { t, format, findRecord }) => ({
  heading: t('reports:summary.inputs'),
  lines: inputs.map(({ productId, quantity }) => {
    const product = findRecord('product', productId);
    return product && formatLine(product.name, [format.formatQuantity(quantity, product.unit, { maxDecimals: 3 })]);
  }),
});

function describeDeliveries({ deliveries }, context) {
  const { t, format } = context;
  const listTotals = (rows) => [
    format.formatTonnes(toTonnes(sumBy(rows, ({ netKg }) => netKg))),
    t('reports:deliveryCount', { count: sumBy(rows, ({ count }) => count) }),
  ];
  return {
    heading: t('reports:summary.harvest', { total: joinDetails(listTotals(deliveries)) }),
    lines: deliveries.map((row) => formatFieldLine(row.fieldId, listTotals([row]), context)),
  };
}

const describeInspections = ({ inspections }, context) => ({
  heading: context.t('reports:summary.inspections', { total: inspections.length }),
  lines: inspections.map((inspection) => {
    const { details, badge } = HISTORY_ENTRY_TYPES.inspection.describe(inspection, context);
    return formatFieldLine(
      inspection.fieldId,
      [badge && context.t('fields:pestHigh').toUpperCase(), ...details],
      context,
    );
  }),
});

const describeEstimates = ({ estimates }, context) => ({
  heading: context.t('reports:summary.estimates', { total: estimates.length }),
  lines: estimates.map(({ fieldId, tonnes, tPerHa }) =>
    formatFieldLine(
      fieldId,
      [context.format.formatTonnes(tonnes), context.format.formatQuantity(tPerHa, 't/ha')],
      context,
    ),
  ),
});

const describeMachines = ({ machines }, { t, format, findRecord }) => ({
  heading: t('reports:summary.machines', {
    total: format.formatQuantity(
      sumBy(machines, ({ hours }) => hours),
      'h',
    ),
  }),
  lines: machines.map(({ machineId, hours, fuelL }) =>
    formatLine(findRecord('machine', machineId)?.name, [
      format.formatQuantity(hours, 'h'),
      fuelL && format.formatQuantity(fuelL, 'L'),
    ]),
  ),
});

function formatSection({ heading, lines }, t) {
  const sortedLines = lines.filter(Boolean).sort(compareNames);
  const omittedCount = sortedLines.splice(MAX_SECTION_LINE_COUNT).length;
  if (omittedCount > 0) sortedLines.push(t('reports:summary.more', { omittedCount }));
  return [heading, ...sortedLines.map((line) => `• ${line.replace(/[\r\n]+/g, ' ')}`)].join('\n');
}

/** Returns `summary` (see `summarizeDay`) as plain text, or null for an empty day. `context.t` is bound to 'fields'. */
export function formatDaySummary({ farm, date, summary }, context) {
  const { t, format } = context;
  const sections = [
    describeWork,
    describeInputs,
    describeDeliveries,
    describeInspections,
    describeEstimates,
    describeMachines,
  ]
    .map((describeSection) => describeSection(summary, { ...context, date }))
    .filter(({ lines }) => lines.length > 0)
    .map((section) => formatSection(section, t));
  const heading = `${farm.name}\n${t('reports:summary.heading', { date: format.formatDate(date) })}`;
  return sections.length > 0 ? [heading, ...sections].join('\n\n') : null;
}
