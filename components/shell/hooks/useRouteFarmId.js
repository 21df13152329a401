import { useStoredRecord } from '../../../services/records/hooks.js';
import { useHeldValue } from '../../ui/useHeldValue.js';

const TYPE_NAMES_BY_PARAMETER = {
  farmId: 'farm',
  plotId: 'plot',
  fieldId: 'field',
  frontId: 'harvestFront',
  taskId: 'task',
  inspectionId: 'inspection',
  deliveryId: 'delivery',
  progressEntryId: 'progressEntry',
};

/** Returns the id of the farm that owns the record in a route's `params`, or null. */
export function useRouteFarmId(params = {}) {
  const name = Object.keys(TYPE_NAMES_BY_PARAMETER).find((key) => params[key]) ?? 'farmId';
  const { record, isLoading } = useStoredRecord(TYPE_NAMES_BY_PARAMETER[name], params[name]);
  return useHeldValue(record && (record.farmId ?? record.id), isLoading);
}
