import { format } from 'node:util';

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A console warning fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
