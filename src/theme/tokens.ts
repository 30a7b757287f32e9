import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { card: 24, sheet: 28, button: 18, field: 14, pill: 999 } as const;
export const TOUCH_SIZE = 44;

/** One family per weight: Android does not select a weight within a family loaded at run time. */
export const FONT_ASSETS = {
  'Fraunces-Medium': require('../../assets/fonts/Fraunces-Medium.ttf'),
  'Fraunces-SemiBold': require('../../assets/fonts/Fraunces-SemiBold.ttf'),
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
};

interface TypeStyle extends TextStyle {
  fontFamily: keyof typeof FONT_ASSETS;
}

export const TYPOGRAPHY = {
  display: { fontFamily: 'Fraunces-Medium', fontSize: 46, lineHeight: 56 },
  title: { fontFamily: 'Fraunces-SemiBold', fontSize: 32, lineHeight: 40 },
  timeLarge: { fontFamily: 'Fraunces-Medium', fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: 'Fraunces-SemiBold', fontSize: 24, lineHeight: 31 },
  time: { fontFamily: 'Fraunces-Medium', fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: 'Inter-SemiBold', fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 21 },
  bodyMedium: { fontFamily: 'Inter-Medium', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 23 },
  subheadStrong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 20 },
  subheadMedium: { fontFamily: 'Inter-Medium', fontSize: 15, lineHeight: 20 },
  subhead: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: 'Inter-Medium', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter-Medium', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits of the system's text scale. `control` is for text whose box has a fixed size. */
export const MAX_FONT_SCALE = { text: 2, heading: 1.6, control: 1.25 } as const;
