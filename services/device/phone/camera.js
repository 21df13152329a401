import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { encodeWithinLimit } from '../encodeWithinLimit.js';

// Quality 1 passes the original through, so that compressPhoto makes the only lossy encoding.
const PICKER_OPTIONS = { mediaTypes: ['images'], exif: true, quality: 1 };

const toPhotos = (result) => (result?.assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));

async function withRenderedImage(context, consumeImage) {
  let image;
  try {
    image = await context.renderAsync();
    return await consumeImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

function encodeJpeg(source, { width, height, quality }) {
  return withRenderedImage(ImageManipulator.manipulate(source).resize({ width, height }), async (image) => {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  });
}

export const camera = {
  getPermission: async () => (await ImagePicker.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).status,
  takePhoto: async () => toPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  // The system's photo picker needs no library permission.
  pickPhotos: async () =>
    toPhotos(await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: true })),

  /** Android keeps the picker's result when it destroys the app behind the camera. */
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result?.code) throw new Error(`The pending picker result failed with ${result.code}: ${result.message}`);
    return toPhotos(result);
  },

  /** The system decodes any of its formats, HEIC included, and applies the EXIF orientation. */
  async compressPhoto(uri) {
    const bytes = await withRenderedImage(ImageManipulator.manipulate(uri), (source) =>
      encodeWithinLimit(source, (options) => encodeJpeg(source, options)),
    );
    // `uri` is the picker's copy in the app's cache directory, never the gallery's original.
    new File(uri).delete();
    return bytes;
  },
};
