import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Stands in for expo-notifications, as its sources behave: jest.mock('expo-notifications', () => require(thisFile)).
// The package's own JavaScript would ask Expo's real service for a token.

type Module = typeof Notifications;
type Listener = (response: Notifications.NotificationResponse) => void;

let handler: Notifications.NotificationHandler | null = null;
let lastResponse: Notifications.NotificationResponse | null = null;
const listeners = new Set<Listener>();

/** The phone, as a test sets it up and reads it. */
export const phone = {
  token: `ExponentPushToken[${Platform.OS}]`,
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What its owner answers when asked. */
  allows: true,
  prompts: 0,
  reachesExpo: true,
  isRegistered: false,
  channels: new Map<string, Notifications.NotificationChannelInput>(),
  tray: [] as Notifications.Notification[],

  /** A message of the push service arrives. */
  async receive({ body, data, tag }: { body: string; data: Record<string, string>; tag: string }) {
    const notification = { request: { identifier: tag, content: { body, data } } } as Notifications.Notification;
    if (!phone.isRegistered || phone.permission !== 'granted') return;
    if (handler && !(await handler.handleNotification(notification)).shouldShowList) return;
    phone.tray = [...phone.tray.filter(({ request }) => request.identifier !== tag), notification];
  },

  tap(notification: Notifications.Notification) {
    phone.tray = phone.tray.filter((other) => other !== notification);
    const response = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
    lastResponse = response;
    for (const listener of listeners) listener(response);
  },
};

const done = <Result>(result: Result) => Promise.resolve(result);

export const AndroidImportance: Pick<Module['AndroidImportance'], 'DEFAULT' | 'HIGH'> = { DEFAULT: 5, HIGH: 6 };

export const getPermissionsAsync: Module['getPermissionsAsync'] = () => {
  const isNew = phone.permission === 'undetermined';
  // Android 13 reports notifications as off until they are allowed.
  const status = (isNew && Platform.OS === 'android' ? 'denied' : phone.permission) as Notifications.PermissionStatus;
  return done({ status, granted: phone.permission === 'granted', canAskAgain: isNew, expires: 'never' as const });
};

export const requestPermissionsAsync: Module['requestPermissionsAsync'] = () => {
  if (phone.permission === 'undetermined' && (Platform.OS === 'ios' || phone.channels.size > 0)) {
    phone.prompts++;
    phone.permission = phone.allows ? 'granted' : 'denied';
  }
  return getPermissionsAsync();
};

export const setNotificationChannelAsync: Module['setNotificationChannelAsync'] = (id, channel) => {
  if (Platform.OS === 'android') phone.channels.set(id, channel);
  return done(null);
};

export const getExpoPushTokenAsync: Module['getExpoPushTokenAsync'] = (options) => {
  if (!options?.projectId) return Promise.reject(new Error('ERR_NOTIFICATIONS_NO_EXPERIENCE_ID'));
  if (!phone.reachesExpo) return Promise.reject(new Error('ERR_NOTIFICATIONS_NETWORK_ERROR'));
  phone.isRegistered = true;
  return done({ type: 'expo' as const, data: phone.token });
};

export const setAutoServerRegistrationEnabledAsync: Module['setAutoServerRegistrationEnabledAsync'] = () =>
  done(undefined);
export const unregisterForNotificationsAsync: Module['unregisterForNotificationsAsync'] = () =>
  done(void (phone.isRegistered = false));

export const setNotificationHandler: Module['setNotificationHandler'] = (next) => void (handler = next);
export const getLastNotificationResponse: Module['getLastNotificationResponse'] = () => lastResponse;
export const clearLastNotificationResponse: Module['clearLastNotificationResponse'] = () => void (lastResponse = null);
export const addNotificationResponseReceivedListener: Module['addNotificationResponseReceivedListener'] = (added) => {
  listeners.add(added);
  return { remove: () => void listeners.delete(added) };
};

export const getPresentedNotificationsAsync: Module['getPresentedNotificationsAsync'] = () => done(phone.tray);
export const dismissAllNotificationsAsync: Module['dismissAllNotificationsAsync'] = () => done(void (phone.tray = []));
export const dismissNotificationAsync: Module['dismissNotificationAsync'] = (id) =>
  done(void (phone.tray = phone.tray.filter(({ request }) => request.identifier !== id)));
