import type { Clock } from '../../src/shared/domain/services';

/** Follows the system time until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedTimeMs: number | undefined;

  getNow(): Date {
    return new Date(this.fixedTimeMs ?? Date.now());
  }

  /** A string without an offset, such as "2027-03-10T12:00", is local time. */
  setNow(instant: Date | string): void {
    this.fixedTimeMs = new Date(instant).getTime();
  }

  advanceTime(durationMs: number): void {
    this.fixedTimeMs = this.getNow().getTime() + durationMs;
  }
}
