import { screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { chooseOption, pickDate, tapControl } from './userActions';
import { LONGYEARBYEN, NORTH_POLE, PARIS, REYKJAVIK, TROMSO } from '../fixtures/locations';

async function openGoldenHour(options) {
  const app = await launchApp(options);
  await tapControl('Golden hour');
  return app;
}

it.each([
  [PARIS, '2025-03-20T17:48+01:00', '18:22–19:231 h 1 min of golden light · Begins in 34 min'],
  [PARIS, '2025-03-20T18:38+01:00', 'Now · 45 min left'],
  [PARIS, '2025-03-20T21:00+01:00', 'Over for today The next one begins in 9 h 32 min'],
  [REYKJAVIK, '2025-07-15T00:10Z', 'The light is golden now, for 44 min'],
  [REYKJAVIK, '2025-12-21T09:00Z', '10:30–16:22'],
  [TROMSO, '2025-06-21T20:00+02:00', '22:35–02:57'],
  [NORTH_POLE, '2025-03-20T12:00Z', 'All day'],
  [LONGYEARBYEN, '2025-12-15T12:00Z', 'No golden hourReturns 6 Feb'],
])('at %j and %s shows %j', async (coordinates, now, expectedText) => {
  await openGoldenHour({ now, location: { coordinates } });

  expect(screen.getByTestId('golden-headline')).toHaveTextContent(expectedText, { exact: false });
});

it('shows the direction of the light for the chosen period', async () => {
  await openGoldenHour();

  await chooseOption('Morning');

  expect(screen.getByText('Light from the east')).toBeOnTheScreen();
});

describe('reminder', () => {
  it('for a date three weeks ahead is the only pending notification after a restart', async () => {
    const app = await launchApp({ scheduler: { permission: 'undetermined' } });
    await pickDate('10 April 2025');
    await tapControl('Golden hour');

    await tapControl('Thu 10 Apr at 19:23');
    const { scheduler } = await app.restartApp();

    expect(scheduler.listPending()).toMatchObject([
      {
        fireAt: new Date('2025-04-10T19:23+02:00'),
        title: 'Golden hour in 30\u00a0min',
        body: '19:53–20:55 in Paris',
        hasSound: true,
      },
    ]);
  });

  it('repeats daily with the chosen lead', async () => {
    const { scheduler } = await openGoldenHour();

    await chooseOption('1 h');
    await tapControl('Every evening');

    expect(
      scheduler
        .listPending()
        .slice(0, 2)
        .map(({ fireAt }) => fireAt),
    ).toEqual([new Date('2025-03-20T17:22+01:00'), new Date('2025-03-21T17:23+01:00')]);
  });

  it('is set for the next day when its time has passed', async () => {
    await openGoldenHour({ now: '2025-03-20T18:00+01:00' });

    await tapControl('Tomorrow at 17:53');

    expect(screen.getByTestId('reminder-card')).toHaveTextContent(
      /^Reminder set.*Tomorrow at 17:53/,
    );
  });

  it('shows on the card and the dial of Today', async () => {
    await openGoldenHour();

    await tapControl('Today at 17:52');
    await tapControl('Back');

    expect(screen.getByLabelText(/^Evening.*Reminder set$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sundial.*1 alarm$/)).toBeOnTheScreen();
  });

  it('counts from the evening start of the first window after a polar summer', async () => {
    const { scheduler } = await openGoldenHour({
      now: '2025-07-20T12:00Z',
      location: { coordinates: LONGYEARBYEN },
    });

    await tapControl('Every day');

    expect(scheduler.listPending()[0].title).toBe('Golden hour in 30\u00a0min');
  });

  it('can be removed', async () => {
    const { scheduler } = await openGoldenHour();
    await tapControl('Every evening');

    await tapControl('Remove reminder');

    expect(scheduler.listPending()).toEqual([]);
  });

  it('is saved and says so when notifications are denied', async () => {
    await openGoldenHour({ scheduler: { permission: 'denied' } });

    await tapControl('Today at 17:52');

    expect(screen.getByTestId('reminder-card')).toHaveTextContent(
      /^Reminder saved.*Notifications are off/,
    );
  });
});
