import { parseOffset } from '.';

it.each([
  ['30', 30, null],
  [' 030 ', 30, null],
  ['30,0', 30, null],
  ['30 min', 30, null],
  ['３０', 30, null],
  ['180', 180, null],
  ['-30', 30, 'before'],
  ['−30', 30, 'before'],
  ['+30', 30, 'after'],
  ['45 Minutes Before', 45, 'before'],
  ['2h', 120, null],
  ['1 h 30', 90, null],
  ['1:30', 90, null],
  ['1.5 hours', 90, null],
])('reads %j as %i min with direction %s', (text, magnitudeMin, direction) => {
  expect(parseOffset(text)).toEqual({ value: { magnitudeMin, direction } });
});

it.each([
  ['', 'empty'],
  ['soon', 'invalidFormat'],
  ['-', 'invalidFormat'],
  ['3 0', 'invalidFormat'],
  ['1:5', 'invalidFormat'],
  ['-30 after', 'invalidFormat'],
  ['30.5', 'notWhole'],
  ['181', 'outOfRange'],
  ['4 h', 'outOfRange'],
])('rejects %j as %s', (text, error) => {
  expect(parseOffset(text)).toEqual({ error });
});
