// Finds the alerts and conflict notices that a batch made obsolete. Neither function writes.
import { hasAlertCause } from '../alerts/alertCauses.js';
import { getFieldToday } from '../fields/cropCycle.js';
import { UNRESOLVED_ALERT_STATES } from '../records/enums.js';
import { RECORD_TYPES } from '../records/recordTypes.js';

const ALERT_TRIGGERS = [
  {
    typeName: 'organization',
    properties: ['inspectionGapDays'],
    getFilter: (_orgId, state) => ({ kind: 'no_monitoring', state }),
  },
  {
    typeName: 'field',
    properties: ['lastInspectionAt', 'plantingDate', 'lastCutDate', 'isFallow', 'timeZone'],
    getFilter: (fieldId, state) => ({ fieldId, state }),
  },
  { typeName: 'task', properties: ['status', 'dueDate'], getFilter: (taskId, state) => ({ taskId, state }) },
];

function listAffectedAlerts(records) {
  return ALERT_TRIGGERS.flatMap(({ typeName, properties, getFilter }) =>
    records
      .listChanges(typeName)
      .filter(
        ({ record, previous }) => record && previous && properties.some((name) => record[name] !== previous[name]),
      )
      .flatMap(({ id }) =>
        UNRESOLVED_ALERT_STATES.flatMap((state) => records.listRecords('alert', getFilter(id, state))),
      ),
  );
}

export function findAlertsWithoutCause({ records, actor, now }) {
  return listAffectedAlerts(records).filter(({ kind, fieldId, taskId }) => {
    const organization = records.getRecord('organization', actor.orgId);
    const field = records.getRecord('field', fieldId);
    const task = taskId && records.getRecord('task', taskId);
    if (!organization || !field || (kind === 'overdue_task' && !task)) return false;
    return !hasAlertCause(kind, {
      field,
      task,
      inspectionGapDays: organization.inspectionGapDays,
      today: getFieldToday(field, now),
    });
  });
}

export function findConflictsWithoutRecord({ records }) {
  return Object.keys(RECORD_TYPES).flatMap((recordType) => {
    const deletedIds = new Set(records.listChanges(recordType).flatMap(({ id, record }) => (record ? [] : [id])));
    if (deletedIds.size === 0 || recordType === 'conflict') return [];
    return records.listRecords('conflict', { recordType }).filter(({ recordId }) => deletedIds.has(recordId));
  });
}
