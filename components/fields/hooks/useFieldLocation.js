import { useRecord, useRecords } from '../../../services/records/hooks.js';

/** Returns the name of the plot of `field`, followed by that of its farm when the organisation has several. */
export function useFieldLocation(field) {
  const plot = useRecord('plot', field.plotId);
  const farm = useRecord('farm', useRecords('farm').length > 1 ? field.farmId : null);
  return [plot?.name, farm?.name].filter(Boolean).join(' · ');
}
