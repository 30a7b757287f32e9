import { applyTypedText, toCoordinateInput, toggleHemisphere } from './coordinateInput';

const WESTERN_PIN = toCoordinateInput(-74.006);

it.each(['2.3522', '7', ''])(
  'resets the hemisphere of the pin when %j replaces its number',
  (text) => {
    expect(applyTypedText(WESTERN_PIN, text).isNegative).toBe(false);
  },
);

it.each(['74.0061', '7.006'])('keeps the hemisphere of the pin for the correction %j', (text) => {
  expect(applyTypedText(WESTERN_PIN, text).isNegative).toBe(true);
});

it('keeps a hemisphere that the user has toggled', () => {
  const input = toggleHemisphere(toCoordinateInput(48.8566), 'latitude');

  expect(applyTypedText(input, '3').isNegative).toBe(true);
});

it('resets the hemisphere when a typed sign is deleted', () => {
  const input = applyTypedText(toCoordinateInput(1), '-33.87');

  expect(applyTypedText(input, '33.87').isNegative).toBe(false);
});

it('removes a typed letter when the toggle is pressed', () => {
  expect(toggleHemisphere({ text: '33.87 S', isNegative: true }, 'latitude')).toMatchObject({
    text: '33.87',
    isNegative: false,
  });
});
