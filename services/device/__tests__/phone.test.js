import NetInfo from '@react-native-community/netinfo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { createPhoneServices } from '../phone/createPhoneServices.js';
import { bytesByUri, File, moveDocumentDirectory } from './support/mockFileSystem.js';

jest.mock('expo-file-system', () => require('./support/mockFileSystem.js'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock('expo-location', () => ({ Accuracy: {}, hasServicesEnabledAsync: jest.fn(), watchPositionAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const { camera, files, location, network, tokenStore } = createPhoneServices();
const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => bytesByUri.clear());

describe('files', () => {
  test('a moved file is found under its new key only', async () => {
    await files.save('member/photos/a.jpg', BYTES);
    await files.save('member/cache/b.jpg', BYTES);
    await files.move('member/photos/a.jpg', 'member/cache/a.jpg');
    expect(await files.list('member/photos')).toEqual([]);
    expect(await files.list('member/cache')).toHaveLength(2);
  });

  test('a pending photo is found after an iOS update moves the directory', async () => {
    await files.save('member/photos/a.jpg', BYTES);
    moveDocumentDirectory('file:///container-2/Documents');
    expect(await files.getUploadPart('member/photos/a.jpg')).toEqual({
      uri: 'file:///container-2/Documents/files/member/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  test("removing one member's directory keeps another's, and removal can be repeated", async () => {
    await files.save('first/photos/a.jpg', BYTES);
    await files.save('second/photos/a.jpg', BYTES);
    await files.removeDirectory('first');
    await files.removeDirectory('first');
    await files.remove('first/photos/a.jpg');
    expect(await files.getUploadPart('first/photos/a.jpg')).toBeNull();
    expect(await files.list('second/photos')).toMatchObject([{ key: 'second/photos/a.jpg', byteCount: 3 }]);
  });

  test('a full disk fails the save and leaves no empty file', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await expect(files.save('member/photos/a.jpg', BYTES)).rejects.toThrow('ENOSPC');
    expect(bytesByUri.size).toBe(0);
  });
});

describe('camera', () => {
  /** Mocks an encoder whose output has `bytesPerPixel` at quality 1. Returns the list of encodings that it makes. */
  function mockManipulator(sourceSize, bytesPerPixel) {
    const encodings = [];
    const createImage = (size) => ({
      ...size,
      release() {},
      async saveAsync({ format, compress }) {
        const uri = `file:///cache/${encodings.push({ ...size, format })}.jpg`;
        bytesByUri.set(uri, new Uint8Array(size.width * size.height * bytesPerPixel * compress));
        return { uri };
      },
    });
    const createContext = (size) => ({
      resize: createContext,
      renderAsync: async () => createImage(size),
      release() {},
    });
    ImageManipulator.manipulate.mockImplementation(() => createContext(sourceSize));
    return encodings;
  }

  test.each([
    ['a 12-megapixel portrait', { width: 3024, height: 4032 }, 0.5, { width: 1536, height: 2048 }],
    ['a small photo', { width: 800, height: 600 }, 0.5, { width: 800, height: 600 }],
    ['a photo that no quality fits', { width: 4032, height: 3024 }, 1.5, { width: 1536, height: 1152 }],
  ])(
    '%s in HEIC becomes a JPEG under 600 KB and leaves no temporary file',
    async (_name, sourceSize, bytesPerPixel, expectedSize) => {
      const encodings = mockManipulator(sourceSize, bytesPerPixel);
      bytesByUri.set('file:///cache/IMG_0001.HEIC', BYTES);
      const bytes = await camera.compressPhoto('file:///cache/IMG_0001.HEIC');
      expect(bytes.byteLength).toBeLessThan(600_000);
      expect(encodings.at(-1)).toEqual({ ...expectedSize, format: 'jpeg' });
      expect(bytesByUri.size).toBe(0);
    },
  );

  test('a cancelled camera gives no photo', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await camera.takePhoto()).toEqual([]);
  });

  test("Android's pending result gives its photo, nothing, or its error", async () => {
    ImagePicker.getPendingResultAsync
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///cache/a.jpg', exif: null }] })
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'ENOSPC' });
    expect(await camera.getPendingPhotos()).toEqual([{ uri: 'file:///cache/a.jpg', exif: {} }]);
    expect(await camera.getPendingPhotos()).toEqual([]);
    await expect(camera.getPendingPhotos()).rejects.toThrow('ENOSPC');
  });
});

test('a fix carries the accuracy and the timestamp of the receiver', async () => {
  const subscription = { remove: jest.fn() };
  const onFix = jest.fn();
  Location.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatch = await location.watch(onFix, jest.fn());
  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 9.5, longitude: -69.2, accuracy: 4 },
    timestamp: 7,
  });
  stopWatch();
  expect(onFix).toHaveBeenCalledWith({ lat: 9.5, lng: -69.2, accuracyM: 4, timestamp: 7 });
  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  { isLocationOn: true, shouldPrompt: true, expected: false },
  { isLocationOn: false, shouldPrompt: false, expected: false },
  { isLocationOn: false, shouldPrompt: true, expected: true },
])("Android's location dialog for %j", async ({ isLocationOn, shouldPrompt, expected }) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isLocationOn);
  await location.watch(jest.fn(), jest.fn(), { shouldPrompt });
  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(expected);
});

test('the network state needs no request, and an unknown state counts as connected', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  [false, null].forEach((isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('the token is readable after the first unlock, and a read error is not a missing token', async () => {
  await tokenStore.set('token');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
  SecureStore.getItemAsync.mockRejectedValue(new Error('Keychain is locked'));
  await expect(tokenStore.get()).rejects.toThrow('Keychain is locked');
});
