// Renders the app icon, adaptive icon, splash image and favicon from the logo: node scripts/drawIcons.js
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { brandColors } from '../styles/colors.js';
import { LOGO } from '../styles/logo.js';

const OUTPUT_DIRECTORY = new URL('../assets/images/', import.meta.url);

// Android masks an adaptive icon down to a central circle of 61% of its width.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.68, cornerRadius: 0 },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.5 },
  { fileName: 'splash-icon.png', size: 512, logoScale: 0.7 },
  { fileName: 'favicon.png', size: 64, logoScale: 0.8, cornerRadius: 22 },
];

function drawSvg({ size, logoScale, cornerRadius }) {
  const offset = (LOGO.size * (1 - logoScale)) / 2;
  const background =
    cornerRadius === undefined ? '' : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#ground)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${brandColors.green}"/><stop offset="1" stop-color="${brandColors.darkGreen}"/>
    </linearGradient>
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${logoScale})">
      <path d="${LOGO.leavesPath}" fill="${brandColors.brightGreen}"/>
      <path d="${LOGO.stalkPath}" fill="${brandColors.white}"/>
    </g>
  </svg>`;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const image of IMAGES) {
  await sharp(Buffer.from(drawSvg(image)))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(image.fileName, OUTPUT_DIRECTORY)));
}
