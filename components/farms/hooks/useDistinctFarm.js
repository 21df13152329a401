import { useRecord, useRecords } from '../../../services/records/hooks.js';

/** Returns the farm `farmId` when the organisation has several to tell apart, and otherwise null. */
export const useDistinctFarm = (farmId) => useRecord('farm', useRecords('farm').length > 1 ? farmId : null);
