import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme';

import { launchApp } from './app';
import { chooseOption, openAlarmEditor, openTab, tapControl } from './userActions';
import { PARIS, TOKYO } from '../fixtures/locations';
import { createAlarm, createPlace } from '../fixtures/records';

async function openSettings(options) {
  const stored = {
    places: [createPlace('Paris', PARIS), createPlace('Tokyo', TOKYO)],
    alarms: [createAlarm()],
  };
  const app = await launchApp({ stored, ...options });
  await openTab('Settings');
  return app;
}

it('takes the default clock format from the phone', async () => {
  await launchApp({ uses24HourClock: false });

  expect(screen.getByTestId('event-sunset')).toHaveTextContent('7:04 PM');
});

it('applies the clock format to pending notifications', async () => {
  const { scheduler } = await openSettings();

  await chooseOption('12 h');

  expect(scheduler.listPending()[0].body).toBe('7:04\u00a0PM in Paris');
});

it('applies the angle unit to the Almanac', async () => {
  await openSettings();

  await chooseOption('12° 30′');
  await openTab('Almanac');

  expect(screen.getByText('Sun at 41° 11′')).toBeOnTheScreen();
});

it('keeps the theme after a restart', async () => {
  const { restartApp } = await openSettings();

  await chooseOption('Dark');
  await restartApp();

  expect(screen.getByText('Golden hour')).toHaveStyle({ color: DARK_COLORS.text });
});

it('uses the default place for a new alarm', async () => {
  await openSettings();

  await tapControl('Default place');
  await chooseOption('Tokyo');
  await openAlarmEditor();

  expect(screen.getByText('Next three in Tokyo')).toBeOnTheScreen();
});

it('shows a permission that was granted from "Manage permissions"', async () => {
  await openSettings();

  await tapControl('Manage permissions');
  await tapControl('Allow: Location all the time');

  expect(screen.getByText('Notifications on · Location always')).toBeOnTheScreen();
});

it('sends a test alarm through the scheduler', async () => {
  const { scheduler } = await openSettings();

  await tapControl('Send a test alarm');

  expect(scheduler.listPending()[0]).toMatchObject({
    title: 'Test alarm',
    hasSound: true,
    fireAt: new Date('2025-03-20T12:00:05+01:00'),
  });
});

it('says why a test alarm was not sent', async () => {
  await openSettings({ scheduler: { permission: 'denied' } });

  await tapControl('Send a test alarm');

  expect(screen.getByText('Not sent: notifications are off.')).toBeOnTheScreen();
});

it('credits the city data on About', async () => {
  await openSettings();

  await tapControl('About Sunchime');

  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});
