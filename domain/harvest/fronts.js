import { harvestFront } from '../records/types/harvest.js';
import { withCode } from '../records/schemaParts.js';
import { compareNames, compareValues } from '../text.js';
import { toTonnes } from '../weights.js';

export const frontFormSchema = harvestFront.schema.pick({ name: true }).extend({
  fieldIds: harvestFront.schema.shape.fieldIds.refine(
    (fieldIds) => fieldIds.length > 0,
    withCode('front_without_fields', 'fieldIds must not be empty'),
  ),
});

/**
 * Lists `{front, tonnes, firstDate, lastDate}` for the deliveries of each of `fronts`: open fronts first, then the one
 * that delivered last. `fields` are all those of the farm, since a field can leave a front after delivering to it.
 */
export function listFrontTotals(fronts, fields) {
  const totalsById = new Map(fronts.map((front) => [front.id, { front, netKg: 0, firstDate: null, lastDate: null }]));
  for (const { summary } of fields) {
    for (const { frontId, date, netKg } of summary.deliveryDays) {
      // During a first download, fields arrive before their fronts.
      const totals = totalsById.get(frontId);
      if (!totals) continue;
      totals.netKg += netKg;
      if (!totals.firstDate || date < totals.firstDate) totals.firstDate = date;
      if (!totals.lastDate || date > totals.lastDate) totals.lastDate = date;
    }
  }
  const getActivityDate = ({ front, lastDate }) => lastDate ?? front.createdAt;
  return [...totalsById.values()]
    .map(({ netKg, ...totals }) => ({ ...totals, tonnes: toTonnes(netKg) }))
    .sort(
      (first, second) =>
        (second.front.status === 'open') - (first.front.status === 'open') ||
        compareValues(getActivityDate(second), getActivityDate(first)) ||
        compareNames(first.front.name, second.front.name),
    );
}
