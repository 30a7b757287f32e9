import {
  type Axis,
  type CoordinateResult,
  type Coordinates,
  parseCoordinate,
  parseCoordinatePair,
  parseIsNegative,
} from '@/domain/places';

/** A coordinate field: its text and its hemisphere toggle. */
export interface CoordinateInput {
  text: string;
  isNegative: boolean;
  /** True when the user set `isNegative` with the toggle. */
  isToggled?: boolean;
}

export type PositionInput = Record<Axis, CoordinateInput>;

export function toCoordinateInput(value: number): CoordinateInput {
  return { text: String(Number(Math.abs(value).toFixed(6))), isNegative: value < 0 };
}

function differsByOneCharacter(first: string, second: string): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/**
 * A typed sign or letter sets the toggle. Without one, a new number is north or east unless the
 * user has pressed the toggle, and a corrected number keeps the hemisphere of the pin.
 */
export function applyTypedText(input: CoordinateInput, text: string): CoordinateInput {
  const isTypedNegative = parseIsNegative(text);
  if (isTypedNegative !== null) return { text, isNegative: isTypedNegative };

  const isCorrection =
    text !== '' && parseIsNegative(input.text) === null && differsByOneCharacter(input.text, text);
  return input.isToggled || isCorrection ? { ...input, text } : { text, isNegative: false };
}

/** Removes a typed sign or letter, which would contradict the toggle. */
export function toggleHemisphere(input: CoordinateInput, axis: Axis): CoordinateInput {
  const result = parseCoordinate(input.text, axis);
  const hasMarker = parseIsNegative(input.text) !== null;
  const { text } = hasMarker && 'value' in result ? toCoordinateInput(result.value) : input;
  return { text, isNegative: !input.isNegative, isToggled: true };
}

/** The valid pair in either field, if any. It overrides the other field. */
export function findTypedPair({ latitude, longitude }: PositionInput): Coordinates | null {
  const pair = parseCoordinatePair(latitude.text) ?? parseCoordinatePair(longitude.text);
  return pair && 'value' in pair ? pair.value : null;
}

export function parseAxis(input: PositionInput, axis: Axis): CoordinateResult<number> {
  const typedPair = findTypedPair(input);
  if (typedPair) return { value: typedPair[axis] };

  const { text, isNegative } = input[axis];
  const pair = parseCoordinatePair(text);
  const result = pair && 'error' in pair ? pair : parseCoordinate(text, axis);
  if ('error' in result) return result;
  return { value: isNegative ? 0 - Math.abs(result.value) : Math.abs(result.value) };
}

export function parsePosition(input: PositionInput): Coordinates | null {
  const latitude = parseAxis(input, 'latitude');
  const longitude = parseAxis(input, 'longitude');
  return 'value' in latitude && 'value' in longitude
    ? { latitude: latitude.value, longitude: longitude.value }
    : null;
}
