import { act, screen } from '@testing-library/react-native';

import { launchApp, runTimers } from './app';
import { openTab, tapControl } from './userActions';
import { LONGYEARBYEN, PARIS, REYKJAVIK, STRASBOURG, TOKYO } from '../fixtures/locations';
import { createFix, createPlace } from '../fixtures/records';

const places = [createPlace('Tokyo', TOKYO)];

describe('countdown', () => {
  it.each([
    [PARIS, '2025-03-20T18:38+01:00', '26 minof daylight left'],
    [PARIS, '2025-03-20T22:00+01:00', '8 h 51 minuntil sunrise'],
    [REYKJAVIK, '2025-06-22T00:02Z', '2 minof daylight left'],
    [LONGYEARBYEN, '2025-12-15T10:05+01:00', '62 daysuntil sunrise on 15 Feb · Polar night'],
  ])('at %j and %s reads %j', async (coordinates, now, expectedText) => {
    await launchApp({ now, location: { coordinates } });

    expect(screen.getByTestId('headline')).toHaveTextContent(expectedText);
  });

  it('advances with the clock', async () => {
    const { setTime } = await launchApp();

    await setTime('2025-03-20T19:00+01:00');

    expect(screen.getByTestId('headline')).toHaveTextContent(/^4 min/);
  });

  it('stops in the background', async () => {
    const { lifecycle, setTime } = await launchApp();

    lifecycle.emit(false);
    await setTime('2025-03-20T19:00+01:00');

    expect(screen.getByTestId('headline')).toHaveTextContent(/^7 h 4 min/);
  });
});

describe('date', () => {
  it('rolls over at midnight', async () => {
    const { setTime } = await launchApp({ now: '2025-03-20T23:59+01:00' });

    await setTime('2025-03-21T00:00+01:00');

    expect(screen.getByText('Fri 21 Mar')).toBeOnTheScreen();
  });

  it('keeps rolling over after a selected date has become today', async () => {
    const { setTime } = await launchApp();
    await tapControl('Next day');

    await setTime('2025-03-21T12:00+01:00');
    await setTime('2025-03-22T12:00+01:00');

    expect(screen.getByText('Sat 22 Mar')).toBeOnTheScreen();
  });

  it('replaces the countdown with the day length on another date', async () => {
    await launchApp();

    await tapControl('Next day');

    expect(screen.getByTestId('headline')).toHaveTextContent('12 h 14 minof daylight');
  });

  it('is selected by a tap on a coming day', async () => {
    await launchApp();

    await tapControl(/^Sunday 23 March 2025/);

    expect(screen.getByTestId('event-sunrise')).toHaveTextContent('06:47');
  });

  it('is reset by the Today chip', async () => {
    await launchApp();
    await tapControl('Previous day');

    await tapControl('Back to today');

    expect(screen.getByText('Thu 20 Mar')).toBeOnTheScreen();
  });

  it.each([
    ['1900-01-01', 'Previous day'],
    ['2100-12-31', 'Next day'],
  ])('stops at %s', async (date, name) => {
    await launchApp({ now: `${date}T12:00Z` });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('location', () => {
  it('shows the stored fix while a new one is slow', async () => {
    await launchApp({ location: { fixDelayMs: 30_000 }, stored: { fix: createFix(STRASBOURG) } });

    expect(screen.getByTestId('event-sunset')).toHaveTextContent('18:42');
  });

  it('reports a timeout after 15 s without a fix', async () => {
    await launchApp({ location: { fixDelayMs: 30_000 } });

    await runTimers(15_000);

    expect(screen.getByText('Still looking for you')).toBeOnTheScreen();
  });

  it('accepts a fix that arrives after the timeout', async () => {
    await launchApp({ location: { fixDelayMs: 30_000 } });

    await runTimers(30_000);

    expect(screen.getByTestId('event-sunset')).toHaveTextContent('19:04');
  });

  it('retries a failed fix', async () => {
    const { location } = await launchApp({ location: { coordinates: null } });

    location.coordinates = PARIS;
    await tapControl('Try again');

    expect(screen.getByTestId('event-sunset')).toHaveTextContent('19:04');
  });

  it('shows the age of a fix that could not be updated', async () => {
    await launchApp({
      location: { coordinates: null },
      stored: { fix: createFix(PARIS, new Date('2025-03-17T11:00Z')) },
    });

    expect(screen.getByText(/^Located 3 days ago/)).toBeOnTheScreen();
  });

  it('falls back to the default place when it is denied', async () => {
    await launchApp({
      location: { foreground: 'denied' },
      stored: { places, fix: createFix(PARIS) },
    });

    expect(screen.getByLabelText('Change place, Tokyo')).toBeOnTheScreen();
  });

  it('offers the map when it is denied and no place is saved', async () => {
    await launchApp({ location: { foreground: 'denied' } });

    await tapControl('Choose on map');

    expect(screen.getByText('Tap the map to drop the pin')).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  const target = { placeId: 'tokyo', date: '2025-04-10' };

  function expectTargetOnScreen() {
    expect(screen.getByLabelText('Change place, Tokyo')).toBeOnTheScreen();
    expect(screen.getByText('Thu 10 Apr')).toBeOnTheScreen();
  }

  it('opens its place and date from a cold start', async () => {
    await launchApp({ stored: { places }, launchTarget: target });

    expectTargetOnScreen();
  });

  it('opens its place and date from another screen', async () => {
    const { notificationTaps } = await launchApp({ stored: { places } });
    await openTab('Settings');
    await tapControl('Glossary');

    act(() => notificationTaps.emit(target));
    await runTimers();

    expectTargetOnScreen();
  });
});
