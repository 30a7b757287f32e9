import { computeMonthLight } from '.';
import { LONGYEARBYEN, PARIS, SYDNEY } from '../../../test/fixtures/locations';

function listSpans(location, monthIndex, dayOfYear, phase) {
  return computeMonthLight(location, 2025, monthIndex).filter(
    (span) => span.dayOfYear === dayOfYear && span.phase === phase,
  );
}

function sumMinutes(spans) {
  return spans.reduce((totalMin, { startMin, endMin }) => totalMin + endMin - startMin, 0);
}

it('spans the golden layer from 06:34 to 19:23 in Paris on 20 March', () => {
  const [{ startMin, endMin }] = listSpans(PARIS, 2, 78, 'golden');

  expect([startMin, endMin].map(Math.round)).toEqual([6 * 60 + 34, 19 * 60 + 23]);
});

it('shifts by about an hour when daylight saving starts', () => {
  const [before] = listSpans(PARIS, 2, 87, 'day');
  const [after] = listSpans(PARIS, 2, 88, 'day');

  expect(after.startMin - before.startMin).toBeCloseTo(60, -1);
});

it('has more daylight in December than in June in the southern hemisphere', () => {
  expect(sumMinutes(listSpans(SYDNEY, 11, 354, 'day'))).toBeGreaterThan(
    sumMinutes(listSpans(SYDNEY, 5, 171, 'day')),
  );
});

it('fills the whole clock in polar day', () => {
  expect(sumMinutes(listSpans(LONGYEARBYEN, 5, 171, 'day'))).toBeCloseTo(1440, 0);
});

it('has no golden layer in polar night', () => {
  expect(listSpans(LONGYEARBYEN, 11, 348, 'golden')).toEqual([]);
});
