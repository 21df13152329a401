import { launchCameraAsync, launchImageLibraryAsync, CameraType } from 'expo-image-picker';
import { encodeWithinLimit } from '../encodeWithinLimit.js';
import { readExif } from './readExif.js';

const toPhotos = (result) =>
  Promise.all((result.assets ?? []).map(async ({ uri, file }) => ({ uri, exif: await readExif(file) })));

async function encodeJpeg(bitmap, { width, height, quality }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel: transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export const camera = {
  // A file input opens the system's camera app, for which the page needs no permission.
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  takePhoto: async () => toPhotos(await launchCameraAsync({ cameraType: CameraType.back })),
  pickPhotos: async () => toPhotos(await launchImageLibraryAsync({ allowsMultipleSelection: true })),
  // A browser discards the file input's result together with the page.
  getPendingPhotos: async () => [],

  async compressPhoto(uri) {
    let bitmap;
    try {
      bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      return await encodeWithinLimit(bitmap, (options) => encodeJpeg(bitmap, options));
    } finally {
      bitmap?.close();
      URL.revokeObjectURL(uri);
    }
  },
};
