export interface Clock {
  getNow(): Date;
  /** IANA name of the device's current zone. */
  getTimeZoneId(): string;
}
