import { compareNames, compareValues } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecords, useRecordStore } from '../../../services/records/hooks.js';

/** Returns the alerts in `state`, of one farm or of all: newest first, and then by the name of their field. */
export function useAlertList(farmId, state) {
  const store = useRecordStore();
  const alerts = useRecords('alert', farmId ? { farmId, state } : { state });
  return useMemo(() => {
    const entries = alerts.map((alert) => ({ alert, name: store.getRecord('field', alert.fieldId)?.name ?? '' }));
    entries.sort(
      (first, second) =>
        compareValues(second.alert.openedAt, first.alert.openedAt) ||
        compareNames(first.name, second.name) ||
        compareValues(first.alert.id, second.alert.id),
    );
    return entries.map(({ alert }) => alert);
  }, [alerts, store]);
}
