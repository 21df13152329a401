import { joinDetails } from '@zafral/domain/text.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useDistinctFarm } from '../../farms/hooks/useDistinctFarm.js';

/** Returns the name of the plot of `field`, followed by that of its farm when the organisation has several. */
export function useFieldLocation(field) {
  const plot = useRecord('plot', field.plotId);
  const farm = useDistinctFarm(field.farmId);
  return joinDetails([plot?.name, farm?.name]);
}
