import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { backgroundTask } from './backgroundTask.js';
import { camera } from './camera.js';
import { files } from './files.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { createNotifications } from './notifications.js';
import { printing } from './printing.js';
import { sharing } from './sharing.js';
import { tokenStore } from './tokenStore.js';

export function createPhoneServices() {
  return {
    tokenStore,
    network: createNetwork(),
    haptics: { confirmSave: () => notificationAsync(NotificationFeedbackType.Success) },
    openSettings: () => Linking.openSettings(),
    notifications: createNotifications(),
    backgroundTask,
    location,
    camera,
    files,
    printing,
    sharing,
  };
}
