import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** 'unsupported' is a browser, or a build without an Expo project. Only the phone's Settings can undo 'denied'. */
export type PushPermission = 'unsupported' | 'unasked' | 'granted' | 'denied';

export interface PushChannel {
  id: string;
  name: string;
  /** Whether it appears over the screen, and not only in the tray. */
  isUrgent: boolean;
}

type Data = Record<string, unknown>;

const projectId = () => (Constants.expoConfig?.extra as { eas?: { projectId?: string } } | undefined)?.eas?.projectId;
const dataOf = (notification: Notifications.Notification): Data => notification.request.content.data ?? {};

// Android leaves `granted` true when notifications are turned off for the whole app.
const permissionOf = ({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission =>
  String(status) === 'granted' ? 'granted' : canAskAgain && !granted ? 'unasked' : 'denied';

let token: string | undefined;

export const push = {
  permission: async (): Promise<PushPermission> =>
    projectId() ? permissionOf(await Notifications.getPermissionsAsync()) : 'unsupported',

  ask: async () => permissionOf(await Notifications.requestPermissionsAsync()),

  /** Creates or renames Android's channels. Android 13 asks for permission only once there is one. */
  async setChannels(channels: PushChannel[]) {
    if (Platform.OS !== 'android') return;
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    for (const { id, name, isUrgent } of channels) {
      await Notifications.setNotificationChannelAsync(id, { name, importance: isUrgent ? HIGH : DEFAULT });
    }
  },

  /** Asks Expo once for each launch. The package itself tells Expo when Apple or Google renew theirs. */
  token: async () => (token ??= (await Notifications.getExpoPushTokenAsync({ projectId: projectId() })).data),

  /** Reports each tap once, beginning with the one that started the app. */
  watchTaps(listener: (data: Data) => void) {
    if (!projectId()) return () => undefined;
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(dataOf(response.notification));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  /** Takes what is on screen out of the tray, and keeps it from ringing until the returned function is called. */
  hush(isOnScreen: (data: Data) => boolean) {
    if (!projectId()) return () => undefined;
    showUnless(isOnScreen);
    void dismiss(isOnScreen).catch(console.warn);
    return () => showUnless(() => false);
  },

  /** Leaves nothing for the next person, also where the server has not heard of the sign-out. */
  async forget() {
    if (!projectId()) return;
    token = undefined;
    Notifications.clearLastNotificationResponse();
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setAutoServerRegistrationEnabledAsync(false),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};

function showUnless(isHushed: (data: Data) => boolean) {
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const shown = !isHushed(dataOf(notification));
      return Promise.resolve({
        shouldShowBanner: shown,
        shouldShowList: shown,
        shouldPlaySound: shown,
        shouldSetBadge: false,
      });
    },
  });
}

async function dismiss(matches: (data: Data) => boolean) {
  for (const shown of await Notifications.getPresentedNotificationsAsync()) {
    if (matches(dataOf(shown))) await Notifications.dismissNotificationAsync(shown.request.identifier);
  }
}
