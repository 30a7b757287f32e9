export const ANGLE_UNITS = ['decimal', 'degreesMinutes'] as const;
export const THEME_MODES = ['auto', 'light', 'dark'] as const;

export type AngleUnit = (typeof ANGLE_UNITS)[number];
export type ThemeMode = (typeof THEME_MODES)[number];

export interface Settings {
  use24h: boolean;
  angleUnit: AngleUnit;
  themeMode: ThemeMode;
  defaultPlaceId: string | null;
  /** Null selects the current location. */
  lastSelectedPlaceId: string | null;
  /** Stored, because a background task can repair damaged data before the user sees the app. */
  hasRecoveryNotice: boolean;
}
