import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const [[foregroundHandler]] = ExpoNotifications.setNotificationHandler.mock.calls;

function buildResponse(identifier) {
  return { notification: { request: { identifier } } };
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the system’s answer %j is %s', async (answer, expectedPermission) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(answer);

  expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
});

test('only Android creates the channel, and does so before the prompt', async () => {
  const steps = [];
  ExpoNotifications.setNotificationChannelAsync.mockImplementation(async (id) => steps.push(id));
  ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
    steps.push('prompt');
    return { granted: true };
  });

  await nativeNotifications.requestPermission();

  expect(steps).toEqual(Platform.select({ android: ['call-times', 'prompt'], ios: ['prompt'] }));
});

test('a notification is scheduled under its id, for its instant, on the channel', async () => {
  await nativeNotifications.schedule({ id: 'a', title: 'Call', body: 'Set', triggerAt: 1_000_000 });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Call', body: 'Set', sound: true },
    trigger: { type: 'date', date: 1_000_000, channelId: 'call-times' },
  });
});

test('the scheduled ids are the system’s identifiers', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);

  expect(await nativeNotifications.getScheduledIds()).toEqual(['a']);
});

test('a notification shows while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported to the first subscriber only', () => {
  let lastResponse = buildResponse('a');
  ExpoNotifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);
  nativeNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['a']]);
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);
  const [[emitResponse]] = ExpoNotifications.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(buildResponse('b'));

  expect(listener).toHaveBeenCalledWith('b');
});
