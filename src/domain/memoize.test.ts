import { memoize } from './memoize';

it('computes each key once', () => {
  const compute = jest.fn(() => 0);
  const getValue = memoize(compute, 2);

  ['a', 'b', 'a', 'b'].forEach((key) => getValue(key));

  expect(compute.mock.calls).toEqual([['a'], ['b']]);
});

it('evicts the oldest entry beyond maxEntryCount', () => {
  const compute = jest.fn(() => 0);
  const getValue = memoize(compute, 2);

  ['a', 'b', 'c', 'b', 'a'].forEach((key) => getValue(key));

  expect(compute.mock.calls).toEqual([['a'], ['b'], ['c'], ['a']]);
});
