import path from 'node:path';
import sharp from 'sharp';

const GRID_BY_DEVICE = { phone: [4, 1], narrow: [5, 1], desktop: [2, 2] };

/** Joins `captures` (`{device, filePath}`) into images of a few screens each, and returns their paths. */
export async function writeContactSheets(captures, outputDirectory) {
  const sheetPaths = [];
  for (const [device, [columnCount, rowCount]] of Object.entries(GRID_BY_DEVICE)) {
    const filePaths = captures.filter((capture) => capture.device === device).map(({ filePath }) => filePath);
    while (filePaths.length > 0) {
      const inputs = filePaths.splice(0, columnCount * rowCount);
      const join = { across: Math.min(columnCount, inputs.length), shim: 24, background: 'grey' };
      sheetPaths.push(path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`));
      await (inputs.length > 1 ? sharp(inputs, { join }) : sharp(inputs[0])).toFile(sheetPaths.at(-1));
    }
  }
  return sheetPaths;
}
