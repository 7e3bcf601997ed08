import type { Clock } from '../../src/time/clock.js';

/** Follows the system time until `setTime` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: Date | undefined;

  now(): Date {
    return this.fixedTime ?? new Date();
  }

  setTime(time: Date | string): void {
    this.fixedTime = new Date(time);
  }

  advanceBy(durationMs: number): void {
    this.fixedTime = new Date(this.now().getTime() + durationMs);
  }
}
