import { createRandom } from './random.js';

const WIDTH = 1280;
const HEIGHT = 960;
const HORIZON_Y = 430;

const GREEN_CANE = { leafHues: [82, 112], stalkHues: [58, 78], soilColor: '#4f3a28' };
const PALETTES = {
  healthy: GREEN_CANE,
  pestHigh: { ...GREEN_CANE, leafHues: [55, 105] },
  dry: { leafHues: [38, 72], stalkHues: [40, 55], soilColor: '#a9855a' },
};
// From the far rows to the near one.
const ROWS = [
  { stalkCount: 60, baseY: 520, scale: 0.3 },
  { stalkCount: 34, baseY: 660, scale: 0.55 },
  { stalkCount: 11, baseY: 900, scale: 1.25 },
];

function drawLeaf(y, palette, random) {
  const reach = random.pickItem([-1, 1]) * random.nextInteger(140, 330);
  const rise = random.nextInteger(170, 330);
  const fill = `hsl(${random.nextInteger(...palette.leafHues)}, 48%, ${random.nextInteger(26, 46)}%)`;
  const tipY = y - random.nextInteger(20, 200);
  return `<path d="M0 ${y}Q${reach * 0.4} ${y - rise} ${reach} ${tipY}Q${reach * 0.4} ${y - rise + 44} 0 ${y + 26}Z" fill="${fill}"/>`;
}

function drawSpittle(random) {
  const centerY = -random.nextInteger(30, 130);
  const drawBubble = () =>
    `<circle cx="${random.nextInteger(-19, 19)}" cy="${centerY + random.nextInteger(-24, 24)}" r="${random.nextInteger(4, 10)}" fill="#fbfcf4" stroke="#cfd6c4"/>`;
  return Array.from({ length: 45 }, drawBubble).join('');
}

function drawStalk(palette, random) {
  const internodeLength = random.nextInteger(58, 74);
  const hue = random.nextInteger(...palette.stalkHues);
  return Array.from({ length: 10 }, (_, index) => {
    const y = -(index + 1) * internodeLength;
    const fill = `hsl(${hue}, 42%, ${random.nextInteger(44, 54)}%)`;
    const internode = `<rect x="-11" y="${y}" width="22" height="${internodeLength}" rx="6" fill="${fill}" stroke="hsl(${hue}, 35%, 28%)" stroke-width="2"/>`;
    return index < 4 ? internode : internode + drawLeaf(y, palette, random);
  }).join('');
}

/** Returns an SVG picture of cane rows. `subject` is 'healthy', 'pestHigh' or 'dry'. */
export function drawPhoto(subject, seed) {
  const random = createRandom(seed);
  const palette = PALETTES[subject];
  const stalks = ROWS.flatMap(({ stalkCount, baseY, scale }) =>
    Array.from({ length: stalkCount }, (_, index) => {
      const x = Math.round(((index + random.nextFloat()) / stalkCount) * WIDTH);
      const transform = `translate(${x} ${baseY + random.nextInteger(-18, 18)}) rotate(${random.nextInteger(-7, 7)}) scale(${scale})`;
      const hasSpittle = subject === 'pestHigh' && scale > 1 && random.nextBoolean(0.6);
      return `<g transform="${transform}">${drawStalk(palette, random)}${hasSpittle ? drawSpittle(random) : ''}</g>`;
    }),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="${WIDTH}" height="${HORIZON_Y}" fill="#c4e0f2"/>
    <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT - HORIZON_Y}" fill="${palette.soilColor}"/>
    ${stalks.join('')}
  </svg>`;
}
