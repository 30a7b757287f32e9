// The cases of ../reportedCases.test.ts that need a screen.
import { screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { fillField, openAlarmEditor, openPlaceEditor, openTab, tapControl } from './userActions';
import { LONDON, NEW_YORK, REYKJAVIK, TOKYO } from '../fixtures/locations';
import { createAlarm, createPlace, createSettings } from '../fixtures/records';

function launchAt(coordinates, now) {
  return launchApp({ now, location: { coordinates } });
}

it('shows the events of the current date just after midnight', async () => {
  await launchAt({ latitude: 52.2, longitude: 5.1 }, '2013-11-20T00:40+01:00');

  expect(screen.getByText('Wed 20 Nov')).toBeOnTheScreen();
  expect(screen.getByTestId('event-sunrise')).toHaveTextContent('08:09');
});

it('uses the new offset after resuming across a clock change', async () => {
  const { clock, resumeAfter } = await launchAt(LONDON, '2022-10-29T12:00Z');

  await resumeAfter(() => (clock.now = new Date('2022-10-31T12:00Z')));

  expect(screen.getByTestId('event-sunset')).toHaveTextContent('16:35');
});

it('shows a remote place in its own zone', async () => {
  const stored = {
    places: [createPlace('NYC', NEW_YORK)],
    settings: createSettings({ lastSelectedPlaceId: 'nyc' }),
  };

  await launchApp({ now: '2024-12-28T15:00Z', stored });

  expect(screen.getByLabelText(/Sunrise 07:19, .* sunset 16:36/)).toBeOnTheScreen();
});

it('shows the weekday of a sunset after midnight', async () => {
  await launchAt(REYKJAVIK, '2025-06-21T12:00Z');

  expect(screen.getByTestId('sunset-time')).toHaveTextContent('Sunset00:04Sunday');
});

it('explains missing twilight without a polar label', async () => {
  await launchAt({ latitude: 50.6252, longitude: 12.9239 }, '2015-06-01T12:00Z');

  expect(screen.getByTestId('event-astroDawn')).toHaveTextContent('—');
  expect(screen.getAllByText('The sun stays above −18°')).toHaveLength(2);
  expect(screen.queryByText(/Polar/)).toBeNull();
});

it('schedules a remote alarm in the zone of its place', async () => {
  const stored = {
    places: [createPlace('Tokyo', TOKYO)],
    alarms: [createAlarm({ eventType: 'sunrise', placeId: 'tokyo' })],
  };
  const { scheduler } = await launchApp({
    now: '2025-03-19T12:00Z',
    deviceZoneId: LONDON.timeZoneId,
    stored,
  });

  await openTab('Alarms');

  expect(scheduler.listPending()[0].fireAt).toEqual(new Date('2025-03-19T20:45Z'));
  expect(screen.getByText('05:45 in Tokyo · 20:45 your time')).toBeOnTheScreen();
});

it('schedules nothing and says why when a following alarm has no location', async () => {
  const { scheduler } = await launchApp({
    location: { foreground: 'denied' },
    stored: { alarms: [createAlarm({ placeId: null })] },
  });

  await openTab('Alarms');

  expect(scheduler.listPending()).toEqual([]);
  expect(screen.getByText('Not set: your location is not known yet')).toBeOnTheScreen();
});

it('takes a southern latitude without a minus key', async () => {
  await launchApp();
  await openPlaceEditor();

  await fillField('Latitude', '33.87');
  await tapControl('Switch hemisphere, now north');
  await fillField('Longitude', '151.21');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sydney');
});

it('takes a negative offset without a minus key', async () => {
  await launchApp();
  await openAlarmEditor();

  await fillField('Offset in minutes', '30');

  expect(screen.getByText('30 min before sunset')).toBeOnTheScreen();
});
