/** The mark, in a square view box: a Z whose diagonal is a jointed cane stalk and whose bars are leaves. */
export const LOGO = {
  size: 100,
  leavesPath: [
    'M68.2 14.1C50 6 26 12 11 33C27 26 43 25 56.7 28Z',
    'M31.8 85.8C50 94 74 88 89 67C73 74 57 75 43.3 72Z',
  ].join(''),
  stalkPath: [
    'M18 75Q28.5 67.7 34.5 56.3Q41.4 59.8 45.7 66.2Q35.2 73.6 29.2 85Q24.9 78.5 18 75Z',
    'M36.1 54.4Q46.6 47 52.6 35.7Q59.6 39.1 63.9 45.6Q53.4 53 47.4 64.3Q43.1 57.9 36.1 54.4Z',
    'M54.3 33.8Q64.8 26.4 70.8 15.1Q77.7 18.5 82 24.9Q71.5 32.3 65.5 43.7Q61.2 37.2 54.3 33.8Z',
  ].join(''),
};
