import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useNow } from '../../../services/time/hooks.js';

/** What the builders in documents/ read. `isAccepted` is false for a record that the server refused. */
export function useReportContext(namespace) {
  const { t } = useTranslation(namespace);
  const store = useRecordStore();
  return {
    t,
    format: useFormat(),
    now: useNow(),
    organization: useSession().organization,
    findRecord: (typeName, id) => store.getRecord(typeName, id),
    getRecords: (typeName, where) => store.getRecords(typeName, where),
    isAccepted: (typeName, { id }) => store.getSyncState(typeName, id) !== 'failed',
  };
}
