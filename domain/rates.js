import { roundTo, sumBy } from './numbers.js';

/**
 * The ratio of two totals, over the `items` that have both figures: a null figure leaves its item out of both totals.
 * Null when the denominator's total is zero.
 */
export function computeRate(items, getNumerator, getDenominator) {
  const completeItems = items.filter((item) => getNumerator(item) !== null && getDenominator(item) !== null);
  const denominator = sumBy(completeItems, getDenominator);
  return denominator > 0 ? roundTo(sumBy(completeItems, getNumerator) / denominator) : null;
}
