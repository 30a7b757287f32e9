// Counts calls to the computations that a render or a gesture must not repeat.
import { fireEvent, screen } from '@testing-library/react-native';

import { getVisibleLandPath } from '@/domain/map/worldOutline';
import { createRange } from '@/domain/math';
import { getPhaseIntervals } from '@/domain/solar/lightPhases';
import { computeMonthLight } from '@/domain/solar/yearLight';
import { formatEventPeriod } from '@/locales/sunText';

import { launchApp, runTimers } from './app';
import { moveSlider, openPlaceEditor, openTab, performGesture } from './userActions';

function mockWithSpy(modulePath, exportName) {
  const actual = jest.requireActual(modulePath);
  return { ...actual, [exportName]: jest.fn(actual[exportName]) };
}

jest.mock('@/domain/map/worldOutline', () =>
  mockWithSpy('@/domain/map/worldOutline', 'getVisibleLandPath'),
);
jest.mock('@/domain/solar/lightPhases', () =>
  mockWithSpy('@/domain/solar/lightPhases', 'getPhaseIntervals'),
);
jest.mock('@/domain/solar/yearLight', () =>
  mockWithSpy('@/domain/solar/yearLight', 'computeMonthLight'),
);
jest.mock('@/locales/sunText', () => mockWithSpy('@/locales/sunText', 'formatEventPeriod'));

async function openAlmanacWithChart() {
  await openTab('Almanac');
  await runTimers(1000);
}

it('renders no list or chart again on a countdown tick', async () => {
  const { setTime } = await launchApp();
  await openAlmanacWithChart();
  await openTab('Places');
  await openTab('Today');
  // The dial, the bars and the elevation chart call the first; each event row calls the second.
  const spies = [getPhaseIntervals, formatEventPeriod];
  const callCounts = spies.map(({ mock }) => mock.calls.length);

  await setTime('2025-03-20T12:01+01:00');

  expect(screen.getByTestId('headline')).toHaveTextContent(/^7 h 3 min/);
  expect(callCounts).not.toContain(0);
  expect(spies.map(({ mock }) => mock.calls.length)).toEqual(callCounts);
});

it('shows the Almanac before its year chart', async () => {
  await launchApp();
  computeMonthLight.mockClear();

  fireEvent.press(screen.getByText('Almanac'));

  expect(screen.getByText('Day length')).toBeOnTheScreen();
  expect(computeMonthLight).not.toHaveBeenCalled();
});

it('computes the year chart once, however the slider moves', async () => {
  await launchApp();
  computeMonthLight.mockClear();
  await openAlmanacWithChart();

  await moveSlider('Time of day', 0.3);
  await runTimers(1000);

  expect(computeMonthLight).toHaveBeenCalledTimes(12);
});

it('draws the outline once for a pan of many frames', async () => {
  await launchApp();
  await openPlaceEditor();
  getVisibleLandPath.mockClear();

  await performGesture(
    'map-pan',
    createRange(30).map((index) => ({ translationX: 3 * index })),
  );

  expect(getVisibleLandPath).toHaveBeenCalledTimes(1);
});
