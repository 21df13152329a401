import { defineBackgroundTask } from '../device/phone/backgroundTask.js';
import { getAppServices } from './getAppServices.js';

// The system can start the app with no screen, so the task is defined at load. It shares the process's one store.
defineBackgroundTask(() => getAppServices().pushDelivery.syncInBackground());
