import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { useTranslation } from 'react-i18next';
import { useSaveAction } from '../../forms/index.js';

/** Returns a function that acknowledges `alerts` and resolves to its success. */
export function useAcknowledgeAlerts() {
  const { t } = useTranslation('alerts');
  const saveChanges = useSaveAction();
  return (alerts) =>
    saveChanges(
      alerts.map((alert) => updateRecord('alert', alert, { state: 'acknowledged' })),
      t('acknowledged', { count: alerts.length }),
    );
}
