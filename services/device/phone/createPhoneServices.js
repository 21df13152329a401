import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { camera } from './camera.js';
import { files } from './files.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { tokenStore } from './tokenStore.js';

export function createPhoneServices() {
  return {
    tokenStore,
    network: createNetwork(),
    haptics: { confirmSave: () => notificationAsync(NotificationFeedbackType.Success) },
    openSettings: () => Linking.openSettings(),
    location,
    camera,
    files,
  };
}
