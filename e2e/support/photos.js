import { createCipheriv } from 'node:crypto';
import { expect } from '@playwright/test';
import sharp from 'sharp';

/** Resolves to a file for a picker: a JPEG of repeatable noise, which compresses as badly as foliage. */
export async function createPhotoFile({ width = 800, height = 600, orientation = 1, exif = {} } = {}) {
  const raw = { width: width / 8, height: height / 8, channels: 3 };
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(raw.width * raw.height * raw.channels),
  );
  const image = sharp(noise, { raw }).resize(width, height).withMetadata({ orientation }).withExifMerge(exif);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg({ quality: 90 }).toBuffer() };
}

/** Taps the form's `source` button, 'Camera' or 'Gallery', and answers the picker with `files`. */
export async function choosePhotos(page, source, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: source, exact: true }).click(),
  ]);
  await chooser.setFiles(files);
}

/** Waits until the image in `container` has decoded to a width of at least `minimumWidth` pixels. */
export async function expectImage(container, minimumWidth = 1) {
  await expect
    .poll(() => container.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThanOrEqual(minimumWidth);
}
