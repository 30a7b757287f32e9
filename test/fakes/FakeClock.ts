import type { Clock } from '@/services';

/** Returns a constant time until `now` is assigned. */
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
