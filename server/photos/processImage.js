import { createRuleError } from '@zafral/domain/errors.js';
import sharp from 'sharp';

import { HttpError } from '../http/HttpError.js';

const MAX_MEGAPIXELS = 110;
const THUMBNAIL_SIZE_PX = 480;
// By extension, the first bytes of a file. Checking them keeps uploads away from sharp's other decoders, such as SVG.
const SIGNATURES = { jpg: /^\xff\xd8\xff/, png: /^\x89PNG\r\n\x1a\n/, webp: /^RIFF.{4}WEBP/s };
const SIGNATURE_LENGTH = 12;

// No upload is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

function throwUnsupportedImage(cause) {
  const message = 'The file is not a complete JPEG, PNG or WebP image.';
  throw new HttpError('unsupported_media_type', [], { message, cause });
}

/** Judges `bytes` by their content, and returns `{extension, thumbnail}`. The size is checked before any decoding. */
export async function processImage(bytes) {
  const header = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  const extension = Object.keys(SIGNATURES).find((name) => SIGNATURES[name].test(header));
  if (!extension) throwUnsupportedImage();
  // Some phone cameras write JPEG files that decode correctly, but with a warning.
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `The image is ${width} x ${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels`;
    throw createRuleError('too_big', 'file', message, { maximum: MAX_MEGAPIXELS });
  }

  const thumbnail = await image
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(throwUnsupportedImage);
  return { extension, thumbnail };
}
