import { exists, writeFile } from '@dr.pogodin/react-native-fs';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { NotificationSettings } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNativeNotifier } from '../../../src/platform/native/createNativeNotifier';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 3 },
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  default: {
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
    openNotificationSettings: jest.fn(),
  },
}));

const NOTIFICATION = {
  title: 'Sparekey',
  body: 'A service has 3 backup codes left',
  channelName: 'Low codes',
};

const notifier = createNativeNotifier();

function setAuthorizationStatus(
  authorizationStatus: AuthorizationStatus,
): void {
  const settings = { authorizationStatus } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
}

beforeEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('maps %s to %s', async (statusName, expectedPermission) => {
    setAuthorizationStatus(AuthorizationStatus[statusName]);

    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  test('presents the notification in the foreground', async () => {
    await notifier.showNotification(NOTIFICATION);

    expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
      [
        {
          title: 'Sparekey',
          body: 'A service has 3 backup codes left',
          ios: { foregroundPresentationOptions: { banner: true, list: true } },
        },
      ],
    ]);
  });

  test("opens the app's page in Settings", async () => {
    await notifier.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const paths = new Set<string>();
    jest.mocked(writeFile).mockImplementation(async (path) => {
      paths.add(path);
    });
    jest.mocked(exists).mockImplementation(async (path) => paths.has(path));
  });

  test('reports DENIED as undetermined before the first request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await notifier.getPermission()).toBe('undetermined');
  });

  test('remembers a refused request after a relaunch', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    await notifier.requestPermission();

    expect(await createNativeNotifier().getPermission()).toBe('denied');
  });

  test('reports a granted request', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await notifier.requestPermission()).toBe('granted');
  });

  test('posts to the named channel with the small icon', async () => {
    await notifier.showNotification(NOTIFICATION);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'low-codes',
      name: 'Low codes',
      importance: 3,
    });
    expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
      [{ android: { channelId: 'low-codes', smallIcon: 'ic_notification' } }],
    ]);
  });

  test('cancels the displayed notifications', async () => {
    await notifier.cancelNotifications();

    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  });

  test("opens the app's notification settings", async () => {
    await notifier.openSystemSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});
