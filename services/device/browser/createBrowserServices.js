import { camera } from './camera.js';
import { createFiles } from './files.js';
import { createLocation } from './location.js';
import { network } from './network.js';
import { tokenStore } from './tokenStore.js';

export function createBrowserServices() {
  return {
    tokenStore,
    network,
    // A page has no haptic engine; the toast alone confirms a save.
    haptics: { confirmSave: async () => {} },
    openSettings: null,
    location: createLocation(),
    camera,
    files: createFiles(),
  };
}
