import { randomUUID } from 'expo-crypto';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { documentPicker } from './documentPicker.js';

/**
 * Builds the services of the phone or the browser. Methods return promises, except those marked "sync".
 * A permission is 'granted', 'undetermined' (the system would ask) or 'denied'.
 *
 * - `storage`: AsyncStorage. `generateId()` (sync). `clock.now()` (sync). `haptics.confirmSave()`.
 * - `tokenStore`: `get()`, `set(token)`, `remove()`. `get` rejects on a read error, which is not a sign-out.
 * - `network.subscribe(listener)` (sync) reports `isConnected` at once and on each change; returns `unsubscribe`.
 * - `openSettings()` shows the app's system permissions. It is null in the browser.
 * - `location`: `getPermission()`, `requestPermission()`, and `watch(onFix, onError, {shouldPrompt})`, which resolves to
 *   `stop`. A fix is `{lat, lng, accuracyM, timestamp}`.
 * - `camera`: `getPermission()`, `requestPermission()`; `takePhoto()`, `pickPhotos()` and `getPendingPhotos()` resolve
 *   to `[{uri, exif}]`, empty when cancelled; `compressPhoto(uri)` consumes that temporary `uri` and resolves to JPEG bytes.
 * - `documentPicker.pickFile()`: `{name, byteCount, uploadPart}` (a FormData value), or null when cancelled.
 * - `notifications`: `platform`; `getPermission()`, which can also be 'unsupported'; `requestPermission()`;
 *   `show({id, title, body, href})`; `dismissAll()`; `subscribeToTaps(listener(href))` (sync), which returns `unsubscribe`.
 * - `backgroundTask`: `register()` and `unregister()` the periodic sync of a closed app.
 * - `sharing`: `saveFile({fileName, mediaType, bytes})` opens the share sheet, or downloads in the browser.
 *   `shareText(text)` is null where there is no share sheet, and `copyText(text)` is null on the phone.
 * - `printing`: `createPdf({html, fileStem})` opens the share sheet, or the browser's print dialog. `readDataUri(uri)`
 *   reads a photo of `files` for that `html`.
 * - `files` holds JPEG files under relative keys such as `<memberId>/photos/<photoId>.jpg`: `save(key, bytes)`,
 *   `getUri(key)` (null when absent; pass it to the sync `releaseUri` after use), `getUploadPart(key)` (a FormData
 *   value, null when absent), `move(key, targetKey)`, `remove(key)`, `list(directory)` (`[{key, byteCount, savedAt}]`),
 *   `removeDirectory(directory)`.
 */
export function createDevice() {
  return {
    storage: createAsyncStorage('zafral'),
    generateId: () => randomUUID(),
    clock: { now: () => Date.now() },
    documentPicker,
    // Required on a phone only: importing expo-notifications has side effects that a browser does not support.
    ...(Platform.OS === 'web'
      ? createBrowserServices()
      : require('./phone/createPhoneServices.js').createPhoneServices()),
  };
}
