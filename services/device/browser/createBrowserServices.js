import { z } from 'zod';
import { camera } from './camera.js';
import { createFiles } from './files.js';
import { createLocation } from './location.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { printing } from './printing.js';
import { createSharing } from './sharing.js';
import { tokenStore } from './tokenStore.js';

export function createBrowserServices() {
  // The page's content security policy forbids eval, and the browser logs zod's probe for it as an error.
  z.config({ jitless: true });
  return {
    tokenStore,
    network,
    // A page has no haptic engine; the toast alone confirms a save.
    haptics: { confirmSave: async () => {} },
    openSettings: null,
    notifications,
    // A closed page runs no code.
    backgroundTask: { register: async () => {}, unregister: async () => {} },
    location: createLocation(),
    camera,
    files: createFiles(),
    printing,
    sharing: createSharing(),
  };
}
