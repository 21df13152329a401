import { getLocalDate } from '@zafral/domain/dates.js';
import { FINDING_LISTS } from '@zafral/domain/inspections/findingLists.js';
import { getIncidencePct, isPestHigh } from '@zafral/domain/inspections/findings.js';
import { getPickListLabel } from '@zafral/domain/vocabulary/pickLists.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { getTaskBadge, getTaskTitle } from '../tasks/index.js';

function describeInspection(inspection, { t, format }) {
  const { candelilla, waterStress, notes } = inspection;
  const findings = [
    candelilla && t('history.candelilla', { incidence: format.formatPercent(getIncidencePct(candelilla)) }),
    waterStress && t(`waterPriority.${waterStress.priority}`),
    ...Object.entries(FINDING_LISTS).flatMap(([property, { pickList, nameProperty }]) =>
      inspection[property].map((finding) => getPickListLabel(pickList, finding[nameProperty], format.language)),
    ),
    notes,
  ];
  return {
    title: t('vocabulary:recordType.inspection'),
    details: findings.some(Boolean) ? findings : [t('history.nothingFound')],
    badge: candelilla && isPestHigh(candelilla) && { tone: 'danger', icon: 'bug', label: t('history.aboveThreshold') },
  };
}

function describeInput({ productId, taskId, totalQty, ratePerHa }, context) {
  const { t, format, findRecord } = context;
  const { name = t('vocabulary:recordType.inputApplication'), unit = '' } = findRecord('product', productId) ?? {};
  const task = findRecord('task', taskId);
  return {
    title: name,
    details: [
      format.formatQuantity(totalQty, unit, { maxDecimals: 3 }),
      format.formatQuantity(ratePerHa, `${unit}/ha`, { maxDecimals: 3 }),
    ],
    badge: task && task.status !== 'done' && getTaskBadge(task, context),
  };
}

/**
 * How each record type appears in a field's history. `getDate(record, timeZone)` is its farm day and `getInstant` orders
 * it within that day. `describe(record, {t, format, today, findRecord})` returns `{title, details, badge}`. An entry with
 * `getHref` opens that screen.
 */
export const HISTORY_ENTRY_TYPES = {
  inspection: {
    icon: 'clipboard-search-outline',
    tone: 'success',
    getDate: ({ at }, timeZone) => getLocalDate(at, timeZone),
    getInstant: ({ at }) => at,
    getHref: ({ id }) => `/inspections/${id}`,
    describe: describeInspection,
  },
  task: {
    icon: 'tractor-variant',
    tone: 'info',
    getDate: ({ completedAt, dueDate }, timeZone) => (completedAt ? getLocalDate(completedAt, timeZone) : dueDate),
    getInstant: ({ completedAt }) => completedAt,
    getHref: ({ id }) => `/tasks/${id}`,
    describe: (task, { t, today }) => ({
      title: getTaskTitle(task, t),
      details: [
        task.title && t(`vocabulary:taskType.${task.type}`),
        t('tasks:areaProgress', { doneHa: task.doneHa, plannedHa: task.plannedHa }),
      ],
      badge: getTaskBadge(task, { t, today }),
    }),
  },
  inputApplication: {
    icon: 'flask-outline',
    tone: 'neutral',
    getDate: ({ date }) => date,
    getHref: ({ taskId }) => `/tasks/${taskId}`,
    describe: describeInput,
  },
  yieldEstimate: {
    icon: 'scale',
    tone: 'warning',
    getDate: ({ date }) => date,
    getHref: ({ id, fieldId }) => `/fields/${fieldId}/estimate?estimateId=${id}`,
    describe: ({ tonnes, tPerHa }, { t, format }) => ({
      title: t('vocabulary:recordType.yieldEstimate'),
      details: [format.formatTonnes(tonnes), format.formatQuantity(tPerHa, 't/ha')],
    }),
  },
  delivery: {
    icon: 'truck-outline',
    tone: 'warning',
    getDate: ({ day }) => day,
    getInstant: ({ date }) => date,
    getHref: ({ id }) => `/deliveries/${id}/edit`,
    describe: ({ netKg, ticket, truck, isPartialCut }, { t, format }) => ({
      title: t('vocabulary:recordType.delivery'),
      details: [format.formatTonnes(toTonnes(netKg)), t('history.ticket', { ticket }), truck],
      badge: isPartialCut && { label: t('harvest:delivery.partialCut') },
    }),
  },
};
