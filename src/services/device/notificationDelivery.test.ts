import * as Notifications from 'expo-notifications';

import { expoNotificationTaps, showNotificationsInForeground } from './notificationDelivery';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function collectTargets() {
  const targets = [];
  expoNotificationTaps.subscribe((target) => targets.push(target));
  return targets;
}

it('shows and sounds notifications in the foreground', async () => {
  showNotificationsInForeground();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('emits the tap that launched the app', () => {
  const target = { placeId: 'paris', date: '2025-03-20' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(target));

  expect(collectTargets()).toEqual([target]);
});

it('clears the tap that launched the app', () => {
  Notifications.clearLastNotificationResponse.mockClear();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ placeId: 'paris', date: '2025-03-20' }),
  );

  collectTargets();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  [{ date: '2025-03-20' }, [{ placeId: null, date: '2025-03-20' }]],
  [{ fireAt: '2025-03-20T12:00:00.000Z' }, []],
])('maps a tap with the data %j to %j', (data, expectedTargets) => {
  const targets = collectTargets();

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

  expect(targets).toEqual(expectedTargets);
});
