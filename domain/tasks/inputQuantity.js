import { roundTo } from '../numbers.js';

export const QUANTITY_DECIMAL_COUNT = 3;

export const roundQuantity = (quantity) => roundTo(quantity, QUANTITY_DECIMAL_COUNT);

export const computeTotalQuantity = (ratePerHa, areaHa) => roundQuantity(ratePerHa * areaHa);

/**
 * Where the total of a form's input line comes from: rate × the field's area, rate × the planned area, the user's
 * override, or the computed total as it was stored, which a later boundary change does not rewrite.
 */
export const TOTAL_BASES = ['field', 'planned', 'override', 'stored'];

export function computeLineTotal({ ratePerHa, totalQty, totalBasis }, { areaHa, plannedHa, isFieldChanged }) {
  const isFixed = totalBasis === 'override' || (totalBasis === 'stored' && !isFieldChanged);
  if (isFixed && totalQty !== null) return totalQty;
  return computeTotalQuantity(ratePerHa, totalBasis === 'planned' ? plannedHa : areaHa);
}
