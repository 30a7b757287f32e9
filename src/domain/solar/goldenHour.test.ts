import { computeDaySolar, computeGoldenHour, findAdjacentBlueHours, listGoldenMarkers } from '.';
import {
  LONGYEARBYEN,
  NORTH_POLE,
  PARIS,
  REYKJAVIK,
  TROMSO,
} from '../../../test/fixtures/locations';

function computeDay(location, date) {
  const day = computeDaySolar(location, date);
  return { day, events: day.events, ...computeGoldenHour(location, day) };
}

it('has a morning and an evening window at a middle latitude', () => {
  const { events, morning, evening } = computeDay(PARIS, '2025-03-20');

  expect([morning, evening]).toEqual([
    { shape: 'regular', start: events.goldenMorningStart, end: events.goldenMorningEnd },
    { shape: 'regular', start: events.goldenEveningStart, end: events.goldenEveningEnd },
  ]);
});

it('has one window across noon when the sun stays below +6°', () => {
  const { events, morning, isMerged } = computeDay(REYKJAVIK, '2025-12-21');

  expect({ ...morning, isMerged }).toEqual({
    shape: 'acrossNoon',
    start: events.goldenMorningStart,
    end: events.goldenEveningEnd,
    isMerged: true,
  });
});

it('continues the evening window into the next morning when the sun stays above -4°', () => {
  const { evening } = computeDay(TROMSO, '2025-06-21');

  expect(evening).toEqual({ ...computeDay(TROMSO, '2025-06-22').morning, shape: 'acrossMidnight' });
});

it('lasts all day at a pole around the equinox', () => {
  expect(computeDay(NORTH_POLE, '2025-03-20').morning.shape).toBe('allDay');
});

it.each(['2025-06-21', '2025-12-15'])('is absent in Longyearbyen on %s', (date) => {
  expect(computeDay(LONGYEARBYEN, date)).toMatchObject({
    morning: null,
    evening: null,
    isMerged: false,
  });
});

it('is followed by the blue hour in the evening', () => {
  const { day, events, evening } = computeDay(PARIS, '2025-03-20');

  expect(findAdjacentBlueHours(PARIS, day, evening)).toEqual([
    { start: events.goldenEveningEnd, end: events.civilDusk },
  ]);
});

it('marks the sunset and the next sunrise inside a window across midnight', () => {
  const { day, evening } = computeDay(REYKJAVIK, '2025-06-21');

  expect(listGoldenMarkers(REYKJAVIK, day, evening).map(({ kind }) => kind)).toEqual([
    'start',
    'sunset',
    'sunrise',
    'end',
  ]);
});
