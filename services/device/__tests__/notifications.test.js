import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from '../phone/notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = createNotifications();

test('a notification shows at once, and the tap that launches the app reports its href', async () => {
  const isAndroid = Platform.OS === 'android';
  await notifications.show({ id: 'push-1', title: 'Title', body: 'Body', href: '/alerts' });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({ identifier: 'push-1', trigger: isAndroid ? { channelId: 'alerts' } : null });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);

  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/alerts']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});
