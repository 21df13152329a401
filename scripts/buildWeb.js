import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import { exportApp, listFiles, PROJECT_DIRECTORY } from './exportApp.js';
import { writeIconFont } from './iconFont.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const ICON_SIZES = [192, 512];
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;
const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;
// The default quality, 11, is many times slower.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

const { expo: appConfig } = JSON.parse(await readFile(path.join(PROJECT_DIRECTORY, 'app.json'), 'utf8'));
const basePath = appConfig.experiments.baseUrl;

async function writeIcon(size) {
  const fileName = `icon-${size}.png`;
  await sharp(path.join(PROJECT_DIRECTORY, appConfig.icon)).resize(size).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  return { src: fileName, sizes: `${size}x${size}`, type: 'image/png' };
}

async function writeWebManifest() {
  const manifest = {
    name: appConfig.name,
    start_url: `${basePath}/`,
    scope: basePath,
    display: 'standalone',
    theme_color: appConfig.web.themeColor,
    background_color: appConfig.web.themeColor,
    icons: await Promise.all(ICON_SIZES.map(writeIcon)),
  };
  await writeFile(path.join(OUTPUT_DIRECTORY, 'manifest.webmanifest'), JSON.stringify(manifest));
}

/** Adds `fontTags`, the manifest and the service worker. The development server's page has none of them. */
async function extendPage(fontTags) {
  const registration = `addEventListener('load', () => navigator.serviceWorker?.register('${basePath}/sw.js', { scope: '${basePath}' }));\n`;
  await writeFile(path.join(OUTPUT_DIRECTORY, 'register-sw.js'), registration);

  const pagePath = path.join(OUTPUT_DIRECTORY, 'index.html');
  const headTags = [
    ...fontTags,
    `<link rel="manifest" href="${basePath}/manifest.webmanifest">`,
    `<link rel="apple-touch-icon" href="${basePath}/icon-${ICON_SIZES[0]}.png">`,
    `<script src="${basePath}/register-sw.js" defer></script>`,
  ];
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</head>', `${headTags.join('')}</head>`));
}

/** Precaches every exported file, lazily loaded chunks included, and answers each navigation with the app's page. */
async function writeServiceWorker() {
  const { count, size, warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the fonts and images under assets/node_modules/.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: 'index.html',
    importScripts: ['notification-click.js'],
    swDest: path.join(OUTPUT_DIRECTORY, 'sw.js'),
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
  console.log(`The service worker precaches ${count} files (${(size / 1e6).toFixed(1)} MB).`);
}

async function writeCompressedSiblings(filePath) {
  const content = await readFile(filePath);
  const [brotliContent, gzipContent] = await Promise.all([
    compressBrotli(content, BROTLI_OPTIONS),
    compressGzip(content, { level: zlib.constants.Z_BEST_COMPRESSION }),
  ]);
  await Promise.all([writeFile(`${filePath}.br`, brotliContent), writeFile(`${filePath}.gz`, gzipContent)]);
}

// The server that serves the web build is its API, whatever address is set for phone builds.
process.env.EXPO_PUBLIC_API_URL = '';

const sourceMapPaths = await exportApp({ platforms: ['web'], outputDirectory: OUTPUT_DIRECTORY });
const sourceMaps = await Promise.all(
  sourceMapPaths.map(async (filePath) => JSON.parse(await readFile(filePath, 'utf8'))),
);
await Promise.all(sourceMapPaths.map((sourceMapPath) => rm(sourceMapPath)));
await writeWebManifest();
await extendPage(await writeIconFont({ outputDirectory: OUTPUT_DIRECTORY, basePath, sourceMaps }));
await writeServiceWorker();
const filePaths = await listFiles(OUTPUT_DIRECTORY);
await Promise.all(
  filePaths.filter((filePath) => COMPRESSIBLE_FILE_PATTERN.test(filePath)).map(writeCompressedSiblings),
);
