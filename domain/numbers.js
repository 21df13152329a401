/** Rounds half away from zero on the decimal value, so that 1.005 gives 1.01. Never returns -0. */
export function roundTo(value, decimalCount = 2) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor * (1 + 4 * Number.EPSILON)) / factor + 0;
}

export const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

export const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));
