export interface SystemSettings {
  uses24HourClock(): boolean;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
