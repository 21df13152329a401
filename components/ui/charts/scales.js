const TARGET_INTERVAL_COUNT = 4;

/** Returns evenly spaced round tick values that span zero and all of `values`. */
export function computeTicks(values) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) return [0, 1];
  const roughStep = (max - min) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].find((factor) => factor * magnitude >= roughStep) * magnitude;
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: Math.ceil(max / step) - firstIndex + 1 }, (_item, index) => (firstIndex + index) * step);
}

/** Maps the domain linearly onto the range; a domain of one value maps to the middle. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  return (value) => rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}
