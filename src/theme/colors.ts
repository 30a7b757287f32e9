import type { LightPhase } from '@/domain/solar';

const SHARED_COLORS = {
  primary: '#F7A823',
  primaryHighlight: '#FFC247',
  onPrimary: '#33200A',
  onSky: '#FFFFFF',
  /** Text on a surface in the `onSky` colour. */
  onSkyInverse: '#211D2B',
  onDaylight: '#17457F',
  /** White is enough for an icon on the blue hour's colour, but not for text. */
  onBlueHour: '#05040F',
  skyControl: 'rgba(255, 255, 255, 0.15)',
  skyShade: 'rgba(8, 8, 28, 0.22)',
  skyOutline: 'rgba(255, 255, 255, 0.35)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8F4EC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EADC',
  surfaceRaised: '#FFFFFF',
  text: '#211D2B',
  textMuted: '#6A6475',
  accent: '#A04F06',
  accentSurface: '#FDEBC8',
  danger: '#C0322B',
  dangerSurface: '#FCEBE7',
  border: '#ECE7DF',
  track: '#E4DAC6',
  shadow: 'rgba(74, 52, 16, 0.07)',
  scrim: 'rgba(18, 14, 30, 0.5)',
  tabBar: 'rgba(255, 255, 255, 0.92)',
  mapWater: '#C3E0F1',
  mapLand: '#F4EBD7',
  mapBorder: '#C4B694',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0B0E20',
  surface: '#171B36',
  surfaceMuted: '#242949',
  surfaceRaised: '#434A78',
  text: '#F5F1E8',
  textMuted: '#A3A6C2',
  accent: '#FFC15A',
  accentSurface: '#3A2F24',
  danger: '#FF8078',
  dangerSurface: '#3A1F2C',
  border: '#292E4F',
  track: '#363C66',
  shadow: 'rgba(0, 0, 0, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  tabBar: 'rgba(23, 27, 54, 0.94)',
  mapWater: '#131C3F',
  mapLand: '#2C3258',
  mapBorder: '#59608F',
};

export const PHASE_COLORS: Record<LightPhase, string> = {
  day: '#9ED2F5',
  golden: '#F7A823',
  blue: '#6479D0',
  nautical: '#37479A',
  astronomical: '#232C66',
  night: '#12173A',
};

/** Text and icons on `PHASE_COLORS`. */
export const PHASE_TEXT_COLORS: Record<LightPhase, ColorName> = {
  day: 'onDaylight',
  golden: 'onPrimary',
  blue: 'onSky',
  nautical: 'onSky',
  astronomical: 'onSky',
  night: 'onSky',
};

export const SKY_GRADIENTS = {
  day: ['#174E9B', '#2468B6', '#2F76BF'],
  golden: ['#33346B', '#8C476C', '#C0532A'],
  twilight: ['#121740', '#2E3277', '#5B4488'],
  night: ['#070A1C', '#0F1536', '#1C2352'],
} as const;

export type SkyName = keyof typeof SKY_GRADIENTS;

export const PHASE_SKIES: Record<LightPhase, SkyName> = {
  day: 'day',
  golden: 'golden',
  blue: 'twilight',
  nautical: 'twilight',
  astronomical: 'twilight',
  night: 'night',
};

/** The colour of the light by the sun's elevation, for interpolation. */
export const LIGHT_SPECTRUM = {
  elevationsDeg: [-6.5, -3.8, -1.6, 1.4, 5.8, 7.6],
  colors: ['#3F51AE', '#9A5C9E', '#EC7A3C', '#F9B53E', '#FDE3A2', '#B5DDF7'],
};

export const DIAL_COLORS = {
  brass: ['#FBEBBB', '#E6C57C', '#F3DCA0', '#C79A4C'],
  brassLight: '#F3DCA0',
  brassDark: '#8A5D17',
  gnomonLight: '#E2B254',
  hourRing: '#1A1830',
  dayFace: ['#FFF9EA', '#EEDDB8'],
  nightFace: ['#39406F', '#242A55'],
  horizon: '#7A3E06',
  daylightMarker: '#17457F',
  bell: '#33200A',
  sun: '#FFFDF4',
  sunGlow: '#FFD35C',
  shadow: '#05040F',
} as const;
