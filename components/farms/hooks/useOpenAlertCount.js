import { useRecords } from '../../../services/records/hooks.js';

export const useOpenAlertCount = (farmId) => useRecords('alert', { farmId, state: 'open' }).length;
