import {
  DocumentDirectoryPath,
  exists,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifier } from '../Notifier';

const CHANNEL_ID = 'low-codes';
const ACCENT_COLOR = '#D97706';

// Android reports DENIED before the first request too. This empty file records
// that a request was made.
const REQUEST_MARKER_PATH = `${DocumentDirectoryPath}/notification-permission-requested`;

function toPermission(status: AuthorizationStatus): NotificationPermission {
  switch (status) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
  }
}

export function createNativeNotifier(): Notifier {
  return {
    async getPermission() {
      const settings = await notifee.getNotificationSettings();
      const permission = toPermission(settings.authorizationStatus);
      if (permission === 'denied' && Platform.OS === 'android') {
        return (await exists(REQUEST_MARKER_PATH)) ? 'denied' : 'undetermined';
      }
      return permission;
    },

    async requestPermission() {
      const settings = await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
        carPlay: false,
      });
      if (Platform.OS === 'android') {
        await writeFile(REQUEST_MARKER_PATH, '');
      }
      return toPermission(settings.authorizationStatus);
    },

    async showNotification({ title, body, channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.displayNotification({
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: ACCENT_COLOR,
          pressAction: { id: 'default' },
        },
        // The alert fires while the app is in the foreground.
        ios: {
          foregroundPresentationOptions: {
            banner: true,
            list: true,
            sound: false,
            badge: false,
          },
        },
      });
    },

    cancelNotifications: () => notifee.cancelDisplayedNotifications(),

    // notifee.openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
  };
}
