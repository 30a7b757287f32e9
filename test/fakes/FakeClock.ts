import type { Clock } from '@/services';

/** Stands still until `now` is assigned. */
export class FakeClock implements Clock {
  constructor(
    public now: Date,
    public timeZoneId: string,
  ) {}

  getNow(): Date {
    return this.now;
  }

  getTimeZoneId(): string {
    return this.timeZoneId;
  }
}
