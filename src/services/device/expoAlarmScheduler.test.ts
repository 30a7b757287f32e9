import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoAlarmScheduler } from './expoAlarmScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REQUEST = {
  id: 'alarm_2025-03-20',
  fireAt: new Date('2025-03-20T18:04Z'),
  title: 'Sunset now',
  body: '19:04 in Paris',
  hasSound: true,
  target: { placeId: 'paris', date: '2025-03-20' },
};

async function submitRequest(overrides) {
  await expoAlarmScheduler.schedule([{ ...REQUEST, ...overrides }]);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2025-03-20T12:00:00.400Z') });
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

it('has the budget of the platform', () => {
  expect(expoAlarmScheduler.notificationBudget).toBe({ ios: 60, android: 400 }[Platform.OS]);
});

it('submits an alarm as a time-sensitive date trigger with the chime', async () => {
  expect(await submitRequest()).toEqual({
    identifier: 'alarm_2025-03-20',
    content: {
      title: 'Sunset now',
      body: '19:04 in Paris',
      sound: 'sun_alarm.wav',
      interruptionLevel: 'timeSensitive',
      priority: 'high',
      data: { fireAt: '2025-03-20T18:04:00.000Z', placeId: 'paris', date: '2025-03-20' },
    },
    trigger: { type: 'date', date: REQUEST.fireAt.getTime(), channelId: 'alarms-v1' },
  });
});

it('submits a reminder without sound on the silent channel', async () => {
  expect(await submitRequest({ hasSound: false })).toMatchObject({
    content: { sound: false },
    trigger: { channelId: 'reminders-v1' },
  });
});

it('omits a null placeId from the data', async () => {
  const { content } = await submitRequest({ target: { placeId: null, date: '2025-03-20' } });

  expect(Object.keys(content.data)).toEqual(['fireAt', 'date']);
});

it('moves a fire time in the past to a whole second at least 5 s ahead', async () => {
  const { trigger } = await submitRequest({ fireAt: new Date('2025-03-20T11:50Z') });

  expect(new Date(trigger.date)).toEqual(new Date('2025-03-20T12:00:06Z'));
});

it('rejects when the system refuses a request', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Too many alarms.'));

  await expect(submitRequest()).rejects.toThrow('Too many alarms.');
});

it('cancels each id', async () => {
  await expoAlarmScheduler.cancel(['first', 'second']);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['first'],
    ['second'],
  ]);
});

it('lists the pending identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }]);

  expect(await expoAlarmScheduler.getPendingIds()).toEqual(['first']);
});

it.each([
  [GRANTED, 'granted'],
  [{ ...GRANTED, ios: { allowsSound: false } }, 'channelBlocked'],
  [{ ...GRANTED, status: 'denied' }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await expoAlarmScheduler.getPermissionState()).toBe(expectedState);
});

it('requests alerts and sound, and never provisional delivery', async () => {
  await expoAlarmScheduler.requestPermission();

  expect(Notifications.requestPermissionsAsync.mock.lastCall[0].ios).toEqual({
    allowAlert: true,
    allowSound: true,
    allowBadge: false,
  });
});

if (Platform.OS === 'android') {
  it('creates a channel with alarm audio usage and a silent one', async () => {
    await submitRequest();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
      [
        'alarms-v1',
        {
          sound: 'sun_alarm.wav',
          audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        },
      ],
      ['reminders-v1', { sound: null }],
    ]);
  });

  it('creates the channels before it prompts', async () => {
    await expoAlarmScheduler.requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it('reports a channel that the user has blocked', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await expoAlarmScheduler.getPermissionState()).toBe('channelBlocked');
  });
}
