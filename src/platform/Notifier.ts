export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The name of the channel in Android's notification settings. */
  channelName: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotifications(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
