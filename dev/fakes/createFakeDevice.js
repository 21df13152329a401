import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from './createMemoryStorage.js';

/** `setPermission(permission, answer)` sets the current state, and the user's answer if that is 'undetermined'. */
function createFakePermission() {
  let permission = 'granted';
  let requestResult = 'granted';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = requestResult;
      return permission;
    },
    setPermission(nextPermission, nextRequestResult = 'granted') {
      permission = nextPermission;
      requestResult = nextRequestResult;
    },
  };
}

/** Reports no fix until `emitFix({lat, lng, accuracyM?, timestamp?})`. A new watch receives the last fix. */
function createFakeLocation(clock) {
  const listeners = new Set();
  let lastFix = null;
  return {
    ...createFakePermission(),
    async watch(onFix) {
      listeners.add(onFix);
      if (lastFix) onFix(lastFix);
      return () => listeners.delete(onFix);
    },
    emitFix(fix) {
      lastFix = { accuracyM: 5, timestamp: clock.now(), ...fix };
      listeners.forEach((listener) => listener(lastFix));
    },
  };
}

/** The next pick returns what was pushed to `nextPhotos`; `pendingPhotos` are those that Android kept. */
function createFakeCamera() {
  const nextPhotos = [];
  const pendingPhotos = [];
  return {
    ...createFakePermission(),
    nextPhotos,
    pendingPhotos,
    takePhoto: async () => nextPhotos.splice(0, 1),
    pickPhotos: async () => nextPhotos.splice(0),
    getPendingPhotos: async () => pendingPhotos.splice(0),
    compressPhoto: async (uri) => new TextEncoder().encode(uri),
  };
}

/** The next pick returns what was pushed to `nextFiles`. */
function createFakeDocumentPicker() {
  const nextFiles = [];
  return { nextFiles, pickFile: async () => nextFiles.shift() ?? null };
}

function createFakeFiles(clock) {
  const entries = new Map();
  const listFiles = (directory) => [...entries.values()].filter(({ key }) => key.startsWith(`${directory}/`));
  return {
    async save(key, bytes) {
      entries.set(key, { key, bytes, byteCount: bytes.byteLength, savedAt: clock.now() });
    },
    async move(key, targetKey) {
      entries.set(targetKey, { ...entries.get(key), key: targetKey });
      entries.delete(key);
    },
    getUri: async (key) => (entries.has(key) ? `file:///${key}` : null),
    releaseUri() {},
    getUploadPart: async (key) =>
      entries.has(key) ? new Blob([entries.get(key).bytes], { type: 'image/jpeg' }) : null,
    list: async (directory) => listFiles(directory),
    async remove(key) {
      entries.delete(key);
    },
    removeDirectory: async (directory) => listFiles(directory).forEach(({ key }) => entries.delete(key)),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

/** `visibleNotifications` holds what was shown and not dismissed. */
function createFakeNotifications() {
  const listeners = new Set();
  const visibleNotifications = [];
  return {
    ...createFakePermission(),
    platform: 'android',
    visibleNotifications,
    show: async (notification) => visibleNotifications.push(notification),
    dismissAll: async () => visibleNotifications.splice(0),
    emitTap: (href) => listeners.forEach((listener) => listener(href)),
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeBackgroundTask() {
  let isRegistered = false;
  return {
    isRegistered: () => isRegistered,
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
  };
}

function createFakeTokenStore() {
  let token = null;
  return {
    get: async () => token,
    async set(nextToken) {
      token = nextToken;
    },
    async remove() {
      token = null;
    },
  };
}

/** Every file, text and PDF is appended to `sharing.sharedItems`. */
function createFakeSharingServices() {
  const sharedItems = [];
  const recordItem = async (item) => sharedItems.push(item);
  return {
    sharing: { sharedItems, saveFile: recordItem, shareText: recordItem, copyText: null },
    printing: { createPdf: recordItem, readDataUri: async (uri) => `data:image/jpeg;base64,${btoa(uri)}` },
  };
}

/** An in-memory device with the interface of services/device/createDevice.js. `overrides` replace whole services. */
export function createFakeDevice({ clock = { now: () => Date.now() }, ...overrides } = {}) {
  return {
    storage: createMemoryStorage(),
    generateId: () => randomUUID(),
    clock,
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(),
    haptics: { confirmSave: async () => {} },
    openSettings: async () => {},
    notifications: createFakeNotifications(),
    backgroundTask: createFakeBackgroundTask(),
    location: createFakeLocation(clock),
    camera: createFakeCamera(),
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles(clock),
    ...createFakeSharingServices(),
    ...overrides,
  };
}
