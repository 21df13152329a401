import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { listFiles } from './exportApp.js';

const GLYPH_MAP = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
);
const FONT_FAMILY = 'material-community';
const FONT_FILE_PATTERN = /MaterialCommunityIcons\.\w+\.ttf$/;
// expo-font treats a family that this element declares as loaded, as on a statically rendered page.
const FONT_STYLE_ID = 'expo-generated-fonts';
const QUOTED_NAME_PATTERN = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;
// A browser takes line metrics from the face that covers the space, so the subset must be that face.
const SPACE_CODE_POINT = 0x20;
const PRIVATE_USE_RANGES = 'U+E000-F8FF,U+F0000-FFFFD';

/** Returns, in ascending order, the code point of every icon whose name is a string literal in a project source. */
export function findIconCodePoints(sourceMaps) {
  const names = sourceMaps
    .flatMap(({ sources, sourcesContent }) =>
      sourcesContent.filter((_text, index) => !sources[index].includes('node_modules')),
    )
    .flatMap((text) => text?.match(QUOTED_NAME_PATTERN) ?? []);
  const codePoints = names.filter((name) => Object.hasOwn(GLYPH_MAP, name)).map((name) => GLYPH_MAP[name]);
  return [...new Set(codePoints)].sort((first, second) => first - second);
}

/**
 * Writes the subset of the exported icon font that `sourceMaps` use, and returns the page's tags for it. The whole font
 * stays declared behind the subset, so a browser fetches it if an icon with a computed name is outside the subset.
 */
export async function writeIconFont({ outputDirectory, basePath, sourceMaps }) {
  const fontPath = (await listFiles(outputDirectory)).find((filePath) => FONT_FILE_PATTERN.test(filePath));
  if (!fontPath) throw new Error(`No file in ${outputDirectory} matches ${FONT_FILE_PATTERN}.`);

  const codePoints = [SPACE_CODE_POINT, ...findIconCodePoints(sourceMaps)];
  const subset = await subsetFont(await readFile(fontPath), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
  });
  const subsetPath = path.join(
    outputDirectory,
    'assets',
    `icons.${createHash('md5').update(subset).digest('hex')}.woff2`,
  );
  await writeFile(subsetPath, subset);
  console.log(`The icon font has ${codePoints.length - 1} icons (${Math.round(subset.length / 1e3)} KB).`);

  const toUrl = (filePath) => [basePath, ...path.relative(outputDirectory, filePath).split(path.sep)].join('/');
  const declareFace = (filePath, ranges) =>
    `@font-face{font-family:${FONT_FAMILY};src:url("${toUrl(filePath)}");font-display:block;unicode-range:${ranges}}`;
  const subsetRanges = codePoints.map((codePoint) => `U+${codePoint.toString(16)}`).join();
  return [
    // Where ranges overlap, the later face takes precedence.
    `<style id="${FONT_STYLE_ID}">${declareFace(fontPath, PRIVATE_USE_RANGES)}${declareFace(subsetPath, subsetRanges)}</style>`,
    `<link rel="preload" href="${toUrl(subsetPath)}" as="font" crossorigin>`,
  ];
}
