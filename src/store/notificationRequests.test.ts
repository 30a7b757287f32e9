import { PARIS, REYKJAVIK, STRASBOURG } from '../../test/fixtures/locations';
import { createAlarm, createFix, createPlace } from '../../test/fixtures/records';
import { startStore } from '../../test/startStore';

function getNextText(scheduler) {
  const [{ title, body }] = scheduler.listPending();
  return `${title} / ${body}`.replaceAll('\u00a0', ' ');
}

it.each([
  [
    { eventType: 'goldenEveningStart', offsetMin: -30 },
    'Golden hour in 30 min / 18:22–19:23 in Paris',
  ],
  [
    { eventType: 'goldenEveningEnd', offsetMin: -15 },
    'Golden hour ends in 15 min / 18:22–19:23 in Paris',
  ],
  [{ offsetMin: 0 }, 'Sunset now / 19:04 in Paris'],
  [{ offsetMin: 90 }, 'Sunset was 1 h 30 min ago / 19:04 in Paris'],
  [{ label: 'Walk', offsetMin: -60 }, 'Walk / Sunset in 1 h · 19:04 in Paris'],
  [{ placeId: null }, 'Sunset now / 19:04 at your location'],
])('describes the alarm %j as %j', async (overrides, expectedText) => {
  const { scheduler } = await startStore({
    stored: { alarms: [createAlarm(overrides)], fix: createFix(PARIS) },
  });

  expect(getNextText(scheduler)).toBe(expectedText);
});

it('does not announce a start inside a merged golden window', async () => {
  const alarms = [createAlarm({ eventType: 'goldenEveningStart', placeId: 'reykjavik' })];

  const { scheduler } = await startStore({
    now: '2025-12-21T06:00Z',
    stored: { alarms, places: [createPlace('Reykjavik', REYKJAVIK)] },
  });

  expect(getNextText(scheduler)).toBe('Golden hour continues / 10:30–16:22 in Reykjavik');
});

it('describes a late delivery from the time at which it arrives', async () => {
  const stored = { alarms: [createAlarm({ placeId: null })], fix: createFix(PARIS) };
  const { actions, scheduler, clock } = await startStore({ now: '2025-03-20T19:00+01:00', stored });

  await actions.handleBackgroundPosition(createFix(STRASBOURG, clock.now));

  expect(getNextText(scheduler)).toBe('Sunset was 18 min ago / 18:42 at your location');
});

it('keeps placeholders and replacement patterns in a place name as text', async () => {
  const { actions, scheduler } = await startStore({ stored: { alarms: [createAlarm()] } });

  await actions.renamePlace('paris', '%{time} $& {{place}}');

  expect(getNextText(scheduler)).toBe('Sunset now / 19:04 in %{time} $& {{place}}');
});
