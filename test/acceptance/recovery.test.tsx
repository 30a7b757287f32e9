import { screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { openAlarmEditor, openPlaceEditor, openTab, tapControl } from './userActions';
import { PARIS } from '../fixtures/locations';
import { createAlarm, createPlace } from '../fixtures/records';

it('shows the alarms after unreadable storage is retried', async () => {
  const stored = { places: [createPlace('Paris', PARIS)], alarms: [createAlarm()] };
  const { storage } = await launchApp({ stored, storage: { failsToRead: true } });
  await openTab('Alarms');

  storage.failsToRead = false;
  await tapControl('Retry');

  expect(screen.getByTestId('alarm-card')).toHaveTextContent(/At sunset/);
});

it('stores an alarm after a failed write is retried', async () => {
  const { storage, restartApp } = await launchApp();
  await openAlarmEditor();
  storage.failsToWrite = true;
  await tapControl('Save alarm');

  storage.failsToWrite = false;
  await tapControl('Retry');
  await restartApp();

  expect(screen.getByLabelText(/^Sundial.*1 alarm$/)).toBeOnTheScreen();
});

it('reports damaged data until the user dismisses the notice', async () => {
  await launchApp({ storage: { items: new Map([['sunchime.alarms', '{']]) } });
  const notice = screen.getByText('Some saved data was damaged');

  await tapControl('OK');

  expect(notice).not.toBeOnTheScreen();
});

it('starts again after a screen has thrown', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await launchApp({
    TileMap() {
      throw new Error('The map failed to render.');
    },
  });
  await openPlaceEditor();

  await tapControl('Start again');

  expect(screen.getByTestId('event-sunset')).toHaveTextContent('19:04');
});
