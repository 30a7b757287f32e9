// The twelve acceptance checks of the product specification.
import { screen } from '@testing-library/react-native';

import { launchApp, runTimers } from './app';
import {
  addPlace,
  chooseOption,
  fillField,
  openAlarmEditor,
  openPlaceEditor,
  openTab,
  performGesture,
  pickDate,
  runAccessibilityAction,
  tapControl,
} from './userActions';
import { GRANVILLE, PARIS } from '../fixtures/locations';
import { createAlarm, createFix, createPlace } from '../fixtures/records';

const places = [createPlace('Paris', PARIS)];

describe('1. empty launch', () => {
  it('shows the current location, the dial and all event times once location is granted', async () => {
    await launchApp({ location: { foreground: 'undetermined' } });

    await tapControl('Allow location');

    expect(screen.getByLabelText(/^Change place, Current location/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sundial. Sunrise 06:53/)).toBeOnTheScreen();
    expect(
      screen
        .getAllByTestId(/^event-/)
        .map(({ children }) => children)
        .join(' '),
    ).toBe('05:06 05:45 06:22 06:34 06:53 07:35 12:58 18:22 19:04 19:23 19:35 20:12 20:51 00:58');
  });

  it('shows "No alarms yet"', async () => {
    await launchApp();

    await openTab('Alarms');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });
});

it('2. shows sunrise and sunset offline, without an error', async () => {
  await launchApp({ isOnline: false });

  expect(screen.getByLabelText(/Sunrise 06:53, .* sunset 19:04/)).toBeOnTheScreen();
  expect(screen.queryByText(/connection|network/i)).toBeNull();
});

describe('a pin and a date', () => {
  async function showPlaceOn(latitudeText, longitudeText, dateText) {
    await launchApp({ now: '2026-08-01T12:00Z', location: { foreground: 'denied' } });
    await addPlace(latitudeText, longitudeText);
    await openTab('Today');
    await pickDate(dateText);
  }

  it('3. shows the reference times for Paris', async () => {
    await showPlaceOn('48.8566', '2.3522', '20 March 2025');

    expect(screen.getByTestId('sunrise-time')).toHaveTextContent('Sunrise06:53');
    expect(screen.getByTestId('sunset-time')).toHaveTextContent('Sunset19:04');
  });

  it('4. labels the polar night and shows no sunrise or sunset', async () => {
    await showPlaceOn('78.2', '15.6', '15 December 2026');

    expect(screen.getByTestId('sunrise-time')).toHaveTextContent('Sunrise—');
    expect(screen.getByTestId('sunset-time')).toHaveTextContent('Sunset—');
    expect(screen.getByText('Polar night')).toBeOnTheScreen();
  });

  it('5. shows a December day of over 14 hours in the southern hemisphere', async () => {
    await showPlaceOn('−33.87', '151.21', '21 December 2026');

    expect(screen.getByTestId('headline')).toHaveTextContent('14 h 24 minof daylight');
  });
});

describe('6. a daily alarm 30 min before sunset at the default place', () => {
  async function fillEditor() {
    const app = await launchApp({ stored: { places } });
    await openAlarmEditor();
    await fillField('Offset in minutes', '-30');
    return app;
  }

  it('previews three times that shift day by day', async () => {
    await fillEditor();

    const [first, second, third] = screen.getAllByTestId('preview-occurrence');

    expect(first).toHaveTextContent('Thu 20 Mar18:34');
    expect(second).toHaveTextContent('Fri 21 Mar18:35');
    expect(third).toHaveTextContent('Sat 22 Mar18:37');
  });

  it('schedules a notification', async () => {
    const { scheduler } = await fillEditor();

    await tapControl('Save alarm');

    expect(scheduler.listPending()[0]).toMatchObject({
      fireAt: new Date('2025-03-20T18:34+01:00'),
      body: '19:04 in Paris',
      hasSound: true,
    });
  });
});

describe('7. an alarm that follows the user', () => {
  async function saveFollowingAlarm() {
    const app = await launchApp();
    await openAlarmEditor();
    await tapControl(/^Place$/);
    await chooseOption('Follow my location');
    await tapControl('Save alarm');
    return app;
  }

  async function saveAlarmAndMoveWest() {
    const app = await saveFollowingAlarm();
    void app.actions.handleBackgroundPosition(createFix(GRANVILLE, app.clock.now));
    await runTimers();
    return app;
  }

  it('is recomputed after a move of 300 km west', async () => {
    await saveAlarmAndMoveWest();

    expect(screen.getByTestId('alarm-card')).toHaveTextContent(/Follows me.*19:20/);
  });

  it('keeps background location running after a move', async () => {
    const { location } = await saveAlarmAndMoveWest();

    expect(location.isUpdatingInBackground).toBe(true);
  });

  it('stops background location when it is disabled', async () => {
    const { location } = await saveFollowingAlarm();

    await tapControl('At sunset', 'switch');

    expect(location.isUpdatingInBackground).toBe(false);
  });
});

describe('8. Map/Search offline', () => {
  it('disables search and shows the note', async () => {
    await launchApp({ isOnline: false });

    await openPlaceEditor();

    expect(screen.getByLabelText('Search for a city')).toBeDisabled();
    expect(
      screen.getByText('City search needs a connection; drag the pin instead'),
    ).toBeOnTheScreen();
  });

  it('saves a dragged pin', async () => {
    await launchApp({ isOnline: false });
    await openPlaceEditor();

    await performGesture('pin-drag', [{}, { translationX: 78.6, translationY: 6 }]);
    await tapControl('Save place');

    expect(screen.getByRole('button', { name: 'Strasbourg' })).toBeSelected();
  });

  it('saves typed coordinates', async () => {
    await launchApp({ isOnline: false });

    await addPlace('35.69', '139.69');

    expect(screen.getByRole('button', { name: 'Tokyo' })).toBeSelected();
  });
});

it('9. deletes nothing until the user decides about the alarms of a place', async () => {
  const { storage } = await launchApp({ stored: { places, alarms: [createAlarm()] } });
  const storedItems = new Map(storage.items);
  await openTab('Places');

  await runAccessibilityAction('Paris', 'Delete');

  expect(screen.getByText(/^One alarm uses this place/)).toBeOnTheScreen();
  expect(storage.items).toEqual(storedItems);
});

describe('10. Almanac', () => {
  it('reads an elevation of −0.8° at sunrise', async () => {
    await launchApp();
    await tapControl(/^Sundial/);

    await chooseOption('Sunrise');

    expect(screen.getByRole('link', { name: 'Elevation' })).toHaveTextContent('Elevation−0.8°');
  });

  it('shows the next equinox', async () => {
    await launchApp({ now: '2025-02-01T12:00Z' });

    await openTab('Almanac');

    expect(screen.getByRole('link', { name: 'March equinox' })).toHaveTextContent(
      /20 Mar 2025, 10:01/,
    );
  });
});

it('11. opens the Glossary at the term that was tapped in the Almanac', async () => {
  await launchApp();
  await openTab('Almanac');

  await tapControl('Nautical twilight', 'link');

  expect(screen.getByTestId('highlighted-entry')).toHaveTextContent(/^Nautical twilight/);
});

it('12. saves an alarm without scheduling it, and shows a banner, when notifications are denied', async () => {
  const { scheduler } = await launchApp({
    scheduler: { permission: 'undetermined', promptResult: 'denied' },
  });
  await openAlarmEditor();

  await tapControl('Save alarm');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'At sunset' })).toBeChecked();
  expect(scheduler.listPending()).toEqual([]);
});
