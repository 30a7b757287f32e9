import { DECIMAL_SOURCE, normalizeTypedNumber, parseDecimal } from '../typedNumber';
import type { Coordinates } from './place';

export type Axis = keyof Coordinates;

export type CoordinateError =
  | 'empty'
  | 'invalidFormat'
  | 'invalidMinutes'
  | 'signAndLetter'
  | 'wrongAxis'
  | 'ambiguousPair'
  | 'latitudeRange'
  | 'longitudeRange';

export type CoordinateResult<Value> = { value: Value } | { error: CoordinateError };

const HEMISPHERE_LETTERS: Record<Axis, { positive: string; negative: string }> = {
  latitude: { positive: 'N', negative: 'S' },
  longitude: { positive: 'E', negative: 'W' },
};

const MAX_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };
/** Longer than any pair in degrees, minutes and seconds. Bounds the quadratic split search. */
const MAX_PAIR_LENGTH = 100;

const DECIMAL = `(${DECIMAL_SOURCE})`;
const ANGLE_PATTERN = new RegExp(
  `^([nsew])? ?([+-])? ?${DECIMAL}(?:°|[° :]${DECIMAL}(?:'|[' :]${DECIMAL}"?)?)? ?([nsew])?$`,
);

interface AngleParts {
  letter?: string;
  sign?: string;
  /** Degrees, then minutes and seconds where present. */
  components: number[];
}

function normalizeAngleText(text: string): string {
  // The marks are replaced first, because NFKC decomposes several of them.
  const markedText = text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"');
  return normalizeTypedNumber(markedText)
    .replace(/north|south|east|west/g, (word) => word[0])
    .replace(/ ?([°']) ?/g, '$1');
}

function matchAngle(normalizedText: string): AngleParts | null {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) return null;

  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const letter = prefix ?? suffix;
  const components = [degrees, minutes, seconds].filter(Boolean).map(parseDecimal);
  const hasInnerFraction = components.slice(0, -1).some((value) => !Number.isInteger(value));
  // "48 51" can be degrees and minutes, a mistyped decimal or a pair.
  const isUnmarked = components.length === 2 && !letter && !/[°':]/.test(normalizedText);
  if ((prefix && suffix) || hasInnerFraction || isUnmarked) return null;
  return { letter: letter?.toUpperCase(), sign, components };
}

function isLetterOfAxis(letter: string | undefined, axis: Axis): boolean {
  return (
    letter === HEMISPHERE_LETTERS[axis].positive || letter === HEMISPHERE_LETTERS[axis].negative
  );
}

function convertAngle(
  { letter, sign, components }: AngleParts,
  axis: Axis,
): CoordinateResult<number> {
  const [degrees, minutes = 0, seconds = 0] = components;
  if (letter && !isLetterOfAxis(letter, axis)) return { error: 'wrongAxis' };
  if (letter && sign) return { error: 'signAndLetter' };
  if (minutes >= 60 || seconds >= 60) return { error: 'invalidMinutes' };

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > MAX_DEGREES[axis]) return { error: `${axis}Range` };

  const isNegative = sign === '-' || letter === HEMISPHERE_LETTERS[axis].negative;
  return { value: isNegative ? 0 - magnitude : magnitude };
}

/** Parses decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult<number> {
  const normalizedText = normalizeAngleText(text);
  if (normalizedText === '') return { error: 'empty' };

  const parts = matchAngle(normalizedText);
  return parts ? convertAngle(parts, axis) : { error: 'invalidFormat' };
}

/** Whether the sign or letter in `text` means south or west. Null when `text` has neither. */
export function parseIsNegative(text: string): boolean | null {
  const parts = matchAngle(normalizeAngleText(text));
  const marker = parts?.letter ?? parts?.sign;
  return marker ? ['-', 'S', 'W'].includes(marker) : null;
}

/** Every way to read `text` as two angles. */
function findPairSplits(text: string): [AngleParts, AngleParts][] {
  // A separator, or the empty position between two angles that both end in a letter.
  return [...text.matchAll(/ ?[,;/] ?| |(?<=[nsew])(?=\d.*[nsew]$)/g)].flatMap((separator) => {
    const first = matchAngle(text.slice(0, separator.index));
    const second = matchAngle(text.slice(separator.index + separator[0].length));
    return first && second ? [[first, second] as [AngleParts, AngleParts]] : [];
  });
}

/** Parses "latitude, longitude". Null when `text` is not a pair; "48,2" is one decimal number. */
export function parseCoordinatePair(text: string): CoordinateResult<Coordinates> | null {
  const normalizedText = normalizeAngleText(text).replace(/^[([] ?(.*?) ?[)\]]$/, '$1');
  if (normalizedText.length > MAX_PAIR_LENGTH || matchAngle(normalizedText)) return null;
  if (/^[+-]?\d+\.? \d+(?:[.,]\d*)?$/.test(normalizedText)) return { error: 'ambiguousPair' };

  const splits = findPairSplits(normalizedText);
  if (splits.length === 0) return null;
  if (splits.length > 1) return { error: 'ambiguousPair' };

  const [first, second] = splits[0];
  const isLongitudeFirst = isLetterOfAxis(first.letter, 'longitude');
  const latitude = convertAngle(isLongitudeFirst ? second : first, 'latitude');
  const longitude = convertAngle(isLongitudeFirst ? first : second, 'longitude');
  if ('error' in latitude) return latitude;
  if ('error' in longitude) return longitude;
  return { value: { latitude: latitude.value, longitude: longitude.value } };
}

/** Example: "48.86° N, 2.35° E". */
export function formatCoordinates(coordinates: Coordinates): string {
  const formatAxis = (axis: Axis): string => {
    const { positive, negative } = HEMISPHERE_LETTERS[axis];
    const value = coordinates[axis];
    return `${Math.abs(value).toFixed(2)}° ${value < 0 ? negative : positive}`;
  };
  return `${formatAxis('latitude')}, ${formatAxis('longitude')}`;
}
