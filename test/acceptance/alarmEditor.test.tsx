import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, runTimers } from './app';
import {
  chooseOption,
  fillField,
  moveSlider,
  openAlarmEditor,
  openTab,
  pickDate,
  runAccessibilityAction,
  tapControl,
} from './userActions';
import { PARIS } from '../fixtures/locations';
import { createAlarm, createAlarms, createPlace } from '../fixtures/records';

const places = [createPlace('Paris', PARIS)];

async function launchEditor(options) {
  const app = await launchApp(options);
  await openAlarmEditor();
  return app;
}

it('saves a silent weekday alarm with a label', async () => {
  await launchEditor();

  await tapControl('Event');
  await chooseOption('Sunrise');
  await tapControl('Saturday', 'checkbox');
  await tapControl('Sunday', 'checkbox');
  await chooseOption('Silent reminder');
  await fillField('Label (optional)', '  Morning run ');
  await tapControl('Save alarm');

  expect(screen.getByTestId('alarm-card')).toHaveTextContent(
    /Morning runAt sunriseParis · Weekdays · Silent06:51/,
  );
});

it.each([
  ['the slider', () => moveSlider('Offset', 0.75), '1 h 30 min after sunset'],
  [
    'a screen reader',
    () => runAccessibilityAction('Offset', 'increment', 'adjustable'),
    '5 min after sunset',
  ],
  ['the stepper', () => tapControl('Five minutes earlier'), '5 min before sunset'],
  ['a typed sign', () => fillField('Offset in minutes', '+12'), '12 min after sunset'],
])('sets the offset with %s', async (_, setOffset, expectedTitle) => {
  await launchEditor();

  await setOffset();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('opens prefilled from the bell of an event on Today', async () => {
  await launchApp();

  await tapControl('Set an alarm: Civil dusk');

  expect(screen.getByText('At civil dusk')).toBeOnTheScreen();
});

it('keeps the weekdays on screen when the last one is cleared', async () => {
  const mondays = 1 << 1;
  await launchApp({ stored: { places, alarms: [createAlarm({ repeatDays: mondays })] } });
  await openTab('Alarms');
  await tapControl('At sunset');

  await tapControl('Monday', 'checkbox');

  expect(screen.getAllByRole('checkbox')).toHaveLength(7);
});

it('replaces an edited alarm', async () => {
  await launchApp({ stored: { places, alarms: [createAlarm()] } });
  await openTab('Alarms');
  await tapControl('At sunset');

  await fillField('Offset in minutes', '10');
  await tapControl('Save alarm');

  expect(screen.getByTestId('alarm-card')).toHaveTextContent(/10 min before sunset.*18:54/);
});

describe('"Follow my location"', () => {
  async function chooseFollowOption() {
    const app = await launchEditor();
    await tapControl(/^Place$/);
    await chooseOption('Follow my location');
    return app;
  }

  it('warns about the battery', async () => {
    await chooseFollowOption();

    expect(screen.getByText('Uses more battery')).toBeOnTheScreen();
  });

  it('requests background location', async () => {
    const { location } = await chooseFollowOption();

    expect(location.background).toBe('granted');
  });
});

it('uses a place that is added from the editor', async () => {
  await launchEditor();
  await tapControl(/^Place$/);
  await tapControl('Add a place');

  await fillField('Latitude', '35.6895, 139.6917');
  await tapControl('Save place');

  expect(screen.getByText('Next three in Tokyo')).toBeOnTheScreen();
});

describe('invalid input', () => {
  it.each([
    ['Offset in minutes', '181', /at most 180 minutes/],
    ['Offset in minutes', '7.5', /whole minutes/],
    ['Label (optional)', 'x'.repeat(41), /at most 40 characters/],
  ])('in %j stays as %j, with a message', async (label, text, expectedMessage) => {
    await launchEditor();

    await fillField(label, text);
    await tapControl('Save alarm');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('includes a date whose fire time has passed', async () => {
    await launchEditor();
    await chooseOption('Once');

    await pickDate('19 March 2025', 'Date');
    await tapControl('Save alarm');

    expect(screen.getByText(/^This time has already passed/)).toBeOnTheScreen();
  });

  it('includes a missing place', async () => {
    await launchEditor({ location: { foreground: 'denied' } });

    await tapControl('Save alarm');

    expect(screen.getByText('Choose a place for this alarm.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('explains the limit of 50 alarms', async () => {
    await launchEditor({ stored: { places, alarms: createAlarms(50) } });

    await tapControl('Save alarm');

    expect(screen.getByText(/^You have 50 alarms/)).toBeOnTheScreen();
  });

  it('creates one alarm when Save is tapped twice', async () => {
    await launchEditor();
    const saveButton = screen.getByRole('button', { name: 'Save alarm' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await runTimers();

    expect(screen.getAllByTestId('alarm-card')).toHaveLength(1);
  });

  it('has stored the alarm while a slow scheduler keeps the editor busy', async () => {
    const { storage } = await launchEditor({ scheduler: { scheduleDelayMs: 5000 } });

    await tapControl('Save alarm');

    expect(screen.getByRole('button', { name: 'Saving…' })).toBeBusy();
    expect(JSON.parse(storage.items.get('sunchime.alarms')).data).toHaveLength(1);
  });
});

it.each([
  ['Keep editing', '15 min before sunset'],
  ['Discard', 'No alarms yet'],
])('asks before leaving with changes, and %j leads to %j', async (answer, expectedText) => {
  await launchEditor();
  await fillField('Offset in minutes', '15');

  await tapControl('Cancel');
  await tapControl(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
