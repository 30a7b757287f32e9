import type { ThemeMode } from '@/domain/settings';

export interface SystemSettings {
  uses24HourClock(): boolean;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  /** Applies the app's theme to the system's own views, such as Android's navigation bar. */
  setThemeMode(themeMode: ThemeMode): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
