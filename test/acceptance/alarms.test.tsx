import { screen } from '@testing-library/react-native';

import { ONCE } from '@/domain/alarms';

import { launchApp } from './app';
import { openTab, runAccessibilityAction, tapControl } from './userActions';
import { LONGYEARBYEN, PARIS } from '../fixtures/locations';
import { createAlarm, createFix, createPlace } from '../fixtures/records';

async function openAlarms(alarmOverrides = {}, options = {}) {
  const places = [createPlace('Paris', PARIS), createPlace('Longyearbyen', LONGYEARBYEN)];
  const app = await launchApp({
    ...options,
    stored: { places, alarms: [createAlarm(alarmOverrides)], ...options.stored },
  });
  await openTab('Alarms');
  return app;
}

it('shows the date until which the alarms are set', async () => {
  await openAlarms();

  expect(screen.getByText(/^Set until 18 May\./)).toBeOnTheScreen();
});

it('shows the next fire time once an alarm has fired', async () => {
  const { setTime } = await openAlarms();

  await setTime('2025-03-20T19:04+01:00');

  expect(screen.getByTestId('alarm-card')).toHaveTextContent(/19:05Tomorrow/);
});

it('switches a one-time alarm off once it has fired', async () => {
  const { setTime } = await openAlarms({ repeatDays: ONCE });

  await setTime('2025-03-20T19:04+01:00');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('recomputes when the date changes', async () => {
  const { scheduler, setTime } = await openAlarms({}, { now: '2025-03-20T23:59+01:00' });
  scheduler.requests.clear();

  await setTime('2025-03-21T00:00+01:00');

  expect(scheduler.requests.has('alarm_2025-03-21')).toBe(true);
});

it('cancels the notifications of a paused alarm', async () => {
  const { scheduler } = await openAlarms();

  await tapControl('At sunset', 'switch');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(scheduler.listPending()).toEqual([]);
});

it('says until when an event is missing', async () => {
  await openAlarms({ placeId: 'longyearbyen' }, { now: '2025-06-21T12:00Z' });

  expect(screen.getByText('No sunset until 24 Aug')).toBeOnTheScreen();
});

it('shows the age of the fix that a permissionBlocked alarm uses', async () => {
  const fix = createFix(PARIS, new Date('2025-03-17T11:00Z'));

  await openAlarms(
    { placeId: null },
    { location: { background: 'denied', coordinates: null }, stored: { fix } },
  );

  expect(screen.getByText(/Using your location from 3 days ago/)).toBeOnTheScreen();
});

it('deletes an alarm after confirmation', async () => {
  const { scheduler } = await openAlarms();

  await runAccessibilityAction('At sunset', 'Delete');
  await tapControl('Delete alarm');

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  expect(scheduler.listPending()).toEqual([]);
});

it('schedules everything on return from granting notifications in the system settings', async () => {
  const { scheduler, resumeAfter } = await openAlarms({}, { scheduler: { permission: 'denied' } });

  await resumeAfter(() => (scheduler.permission = 'granted'));

  expect(scheduler.requests.size).toBe(61);
});

it.each(['denied', 'channelBlocked'])(
  'offers the system settings when notifications are %s',
  async (permission) => {
    const { systemSettings } = await openAlarms({}, { scheduler: { permission } });

    await tapControl('Open Settings');

    expect(systemSettings.openCount).toBe(1);
  },
);

it('retries refused scheduling from the banner', async () => {
  const { scheduler } = await openAlarms({}, { scheduler: { remainingAcceptCount: 0 } });

  scheduler.remainingAcceptCount = Infinity;
  await tapControl('Try again');

  expect(screen.getByText(/^Set until/)).toBeOnTheScreen();
});
