import type { EventType } from '@/domain/solar';

interface EventText {
  /** A row title under a Morning or Evening heading. */
  name: string;
  /** Inside a sentence: "30 min before …". */
  noun: string;
}

export const events = {
  astroDawn: { name: 'Astronomical dawn', noun: 'astronomical dawn' },
  nauticalDawn: { name: 'Nautical dawn', noun: 'nautical dawn' },
  civilDawn: { name: 'Civil dawn', noun: 'civil dawn' },
  goldenMorningStart: { name: 'Golden hour begins', noun: 'golden hour' },
  sunrise: { name: 'Sunrise', noun: 'sunrise' },
  goldenMorningEnd: { name: 'Golden hour ends', noun: 'end of golden hour' },
  solarNoon: { name: 'Solar noon', noun: 'solar noon' },
  goldenEveningStart: { name: 'Golden hour begins', noun: 'golden hour' },
  sunset: { name: 'Sunset', noun: 'sunset' },
  goldenEveningEnd: { name: 'Golden hour ends', noun: 'end of golden hour' },
  civilDusk: { name: 'Civil dusk', noun: 'civil dusk' },
  nauticalDusk: { name: 'Nautical dusk', noun: 'nautical dusk' },
  astroDusk: { name: 'Astronomical dusk', noun: 'astronomical dusk' },
  solarMidnight: { name: 'Solar midnight', noun: 'solar midnight' },
} satisfies Record<EventType, EventText>;

export const periods = { morning: 'Morning', evening: 'Evening' };

export const phases = {
  day: 'Daylight',
  golden: 'Golden hour',
  blue: 'Blue hour',
  nautical: 'Nautical twilight',
  astronomical: 'Astronomical twilight',
  night: 'Night',
};

export const polar = { polarDay: 'Polar day', polarNight: 'Polar night' };

export const missingEvent = {
  staysUp: 'The sun stays up',
  staysDown: 'The sun stays down',
  alreadyUp: 'The sun is still up from the day before',
  alreadyAbove: 'The sun is already above %{angle}',
  staysAbove: 'The sun stays above %{angle}',
  staysBelow: 'The sun stays below %{angle}',
};

export const compass = {
  n: { letters: 'N', name: 'north' },
  ne: { letters: 'NE', name: 'north-east' },
  e: { letters: 'E', name: 'east' },
  se: { letters: 'SE', name: 'south-east' },
  s: { letters: 'S', name: 'south' },
  sw: { letters: 'SW', name: 'south-west' },
  w: { letters: 'W', name: 'west' },
  nw: { letters: 'NW', name: 'north-west' },
};
