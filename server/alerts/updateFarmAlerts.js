import { randomUUID } from 'node:crypto';

import { reconcileAlerts } from '@zafral/domain/alerts/reconcileAlerts.js';
import { indexById } from '@zafral/domain/collections.js';
import { getLocalDate } from '@zafral/domain/dates.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { OPEN_TASK_STATUSES, UNRESOLVED_ALERT_STATES } from '@zafral/domain/records/enums.js';

import { getOrganization } from '../accounts/sessions.js';
import { applyChanges } from '../records/applyChanges.js';
import { composePush } from './composePush.js';

const NO_CHANGES = { openedAlertCount: 0, resolvedAlertCount: 0 };

async function loadFarmRecords({ records }, { orgId, id: farmId }) {
  const taskFilters = OPEN_TASK_STATUSES.map((status) => ({ farmId, status }));
  const alertFilters = UNRESOLVED_ALERT_STATES.map((state) => ({ farmId, state }));
  return {
    plots: await records.findRecords(orgId, 'plot', [{ farmId }]),
    fields: await records.findRecords(orgId, 'field', [{ farmId }]),
    tasks: await records.findRecords(orgId, 'task', taskFilters),
    unresolvedAlerts: await records.findRecords(orgId, 'alert', alertFilters),
  };
}

function composePushes(alerts, { farm, plots, fields, tasks }, options) {
  const [plotsById, fieldsById, tasksById] = [plots, fields, tasks].map(indexById);
  return alerts.map(({ id, kind, fieldId, taskId }) => {
    const field = fieldsById.get(fieldId);
    const subject = { kind, farm, field, plot: plotsById.get(field.plotId), task: tasksById.get(taskId) };
    return { alertId: id, ...composePush(subject, options) };
  });
}

/**
 * Opens and resolves one farm's alerts and queues their pushes, in one transaction. With a `scheduledTime`, it does
 * nothing when another replica has made that run.
 */
export function updateFarmAlerts({ repositories, clock }, { orgId, id, scheduledTime = null }) {
  return repositories.runTransaction(async (transaction) => {
    const syncState = await transaction.records.lockOrganization(orgId);
    const farm = await transaction.records.getRecord(orgId, 'farm', id);
    const now = clock.now();
    if (!farm || !(await transaction.alertJob.recordRun(farm, { now, scheduledTime }))) return NO_CHANGES;

    const { inspectionGapDays, language } = await getOrganization(transaction, orgId);
    const today = getLocalDate(now, farm.timeZone);
    const farmRecords = await loadFarmRecords(transaction, farm);
    const { newCauses, obsoleteAlerts } = reconcileAlerts({ ...farmRecords, inspectionGapDays, today });
    const newAlerts = newCauses.map((cause) => ({ ...cause, id: randomUUID(), openedAt: new Date(now).toISOString() }));
    const changes = [
      ...newAlerts.map((values) => createRecord('alert', values)),
      ...obsoleteAlerts.map((alert) => updateRecord('alert', alert, { state: 'resolved' })),
    ];
    if (changes.length === 0) return NO_CHANGES;

    await applyChanges(transaction, { actor: { orgId, memberId: null }, changes, source: 'system', now, syncState });
    const pushes = composePushes(newAlerts, { ...farmRecords, farm }, { language, today });
    await transaction.alertJob.queuePushes(orgId, pushes);
    return { openedAlertCount: newAlerts.length, resolvedAlertCount: obsoleteAlerts.length };
  });
}
