import { DARK_COLORS, LIGHT_COLORS, PHASE_COLORS, SKY_GRADIENTS } from './colors';

const MIN_CONTRAST = 4.5;

/** WCAG relative luminance of "#RRGGBB". */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted', 'accentSurface', 'dangerSurface'].map(
      (background) => [foreground, background],
    ),
  ),
  ['text', 'surfaceRaised'],
  ['text', 'mapLand'],
  ['text', 'mapWater'],
  ['onPrimary', 'primary'],
];

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has enough contrast for all text in the %s theme', (_, colors) => {
  expect(
    TEXT_PAIRS.filter(
      ([foreground, background]) =>
        getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    ),
  ).toEqual([]);
});

it('has enough contrast for text on every sky', () => {
  expect(
    Object.values(SKY_GRADIENTS)
      .flat()
      .filter((color) => getContrast(LIGHT_COLORS.onSky, color) < MIN_CONTRAST),
  ).toEqual([]);
});

it('has enough contrast for text on the blue hour', () => {
  expect(getContrast(LIGHT_COLORS.onBlueHour, PHASE_COLORS.blue)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
