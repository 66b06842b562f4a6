import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/platform/Notifier';

export class FakeNotifier implements Notifier {
  /** A request grants an undetermined permission. */
  permission: NotificationPermission = 'undetermined';
  notifications: LocalNotification[] = [];
  requestCount = 0;
  systemSettingsOpenCount = 0;

  get messages(): string[] {
    return this.notifications.map(({ body }) => body);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.requestCount += 1;
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.notifications.push(notification);
    }
  }

  async cancelNotifications(): Promise<void> {
    this.notifications = [];
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
