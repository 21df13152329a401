import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRecordStore } from '../../../services/records/hooks.js';

/** Leaves out the logs that the server rejected, which queries return so that they can be corrected. */
export function useCountedLogs(logs) {
  const store = useRecordStore();
  return useStore(
    store.state,
    useShallow(() => logs.filter((log) => store.getSyncState('machineLog', log.id) !== 'failed')),
  );
}
