const WARM_UP_DRAW_COUNT = 15;

/** Returns a deterministic source of random values (sfc32) for an integer `seed`. */
export function createRandom(seed) {
  const state = Uint32Array.of(0x9e3779b9, 0x243f6a88, seed, 1);

  function nextUint32() {
    const result = (state[0] + state[1] + state[3]++) >>> 0;
    state[0] = state[1] ^ (state[1] >>> 9);
    state[1] = state[2] + (state[2] << 3);
    state[2] = ((state[2] << 21) | (state[2] >>> 11)) + result;
    return result;
  }
  for (let index = 0; index < WARM_UP_DRAW_COUNT; index += 1) nextUint32();

  const nextFloat = (min = 0, max = 1) => min + (nextUint32() / 2 ** 32) * (max - min);
  /** Both bounds are inclusive. */
  const nextInteger = (min, max) => Math.floor(nextFloat(min, max + 1));

  function nextUuid() {
    const hex = Array.from({ length: 4 }, () => nextUint32().toString(16).padStart(8, '0')).join('');
    return [hex.slice(0, 8), hex.slice(8, 12), `4${hex.slice(13, 16)}`, `8${hex.slice(17, 20)}`, hex.slice(20)].join(
      '-',
    );
  }

  return {
    nextFloat,
    nextInteger,
    nextUuid,
    nextDecimal: (min, max, decimalCount) => Number(nextFloat(min, max).toFixed(decimalCount)),
    nextBoolean: (probability) => nextFloat() < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: nextFloat() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
