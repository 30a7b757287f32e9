import { screen } from '@testing-library/react-native';

import { launchApp, runTimers } from './app';
import { chooseOption, fillField, runAccessibilityAction, tapControl } from './userActions';
import { PARIS, SYDNEY } from '../fixtures/locations';
import { createAlarm, createPlace, createSettings } from '../fixtures/records';

async function openPlaces() {
  const app = await launchApp({
    stored: {
      places: [createPlace('Paris', PARIS), createPlace('Sydney', SYDNEY)],
      alarms: [createAlarm()],
      settings: createSettings({ defaultPlaceId: 'paris', lastSelectedPlaceId: 'paris' }),
    },
  });
  await tapControl(/^Change place/);
  await runTimers();
  return app;
}

it('shows the nearest city and the age of the fix', async () => {
  await openPlaces();

  expect(screen.getByText('Near Paris · Updated just now')).toBeOnTheScreen();
});

it('shows a place with its own clock, light and sun times', async () => {
  await openPlaces();

  expect(screen.getByRole('button', { name: 'Sydney' })).toHaveTextContent(
    /22:00Night · 10 h ahead.*06:58.*19:07/,
  );
});

it('opens a tapped place on Today, also after a restart', async () => {
  const { restartApp } = await openPlaces();

  await tapControl('Sydney');
  await restartApp();

  expect(screen.getByLabelText('Change place, Sydney')).toBeOnTheScreen();
});

it('renames a place in its pending notifications', async () => {
  const { scheduler } = await openPlaces();

  await runAccessibilityAction('Paris', 'Rename');
  await fillField('Name', ' Home ');
  await tapControl('Save name');

  expect(scheduler.listPending()[0].body).toBe('19:04 in Home');
});

describe('deleting a place that an alarm uses', () => {
  async function startDelete() {
    const app = await openPlaces();
    await runAccessibilityAction('Paris', 'Delete');
    return app;
  }

  it('moves the notifications with a reassigned alarm', async () => {
    const { scheduler } = await startDelete();

    await tapControl('Move alarm to another place');
    await chooseOption('Sydney');

    expect(new Set(scheduler.listPending().flatMap(({ target }) => target?.placeId ?? []))).toEqual(
      new Set(['sydney']),
    );
  });

  it('cancels the notifications of a deleted alarm', async () => {
    const { scheduler } = await startDelete();

    await tapControl('Delete place and alarm');

    expect(scheduler.listPending()).toEqual([]);
  });

  it('moves the default to another place', async () => {
    await startDelete();

    await tapControl('Delete place and alarm');

    expect(screen.getByRole('button', { name: 'Sydney' })).toHaveTextContent(/Default place/);
  });

  it('moves the selection to the current location', async () => {
    await startDelete();

    await tapControl('Delete place and alarm');

    expect(screen.getByRole('button', { name: 'Current location' })).toBeSelected();
  });
});
