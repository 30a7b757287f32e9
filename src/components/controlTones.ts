import type { ColorName } from '@/theme';

/** Colours of a control on the screen's background (`muted`) or over a sky gradient. */
export const CONTROL_TONES = {
  muted: {
    background: 'surfaceMuted',
    foreground: 'text',
    unselected: 'textMuted',
    selected: 'text',
    selectedBackground: 'surfaceRaised',
  },
  sky: {
    background: 'skyControl',
    foreground: 'onSky',
    unselected: 'onSky',
    selected: 'onSkyInverse',
    selectedBackground: 'onSky',
  },
} satisfies Record<string, Record<string, ColorName>>;

export type ControlTone = keyof typeof CONTROL_TONES;
