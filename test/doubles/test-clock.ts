/** Stands still at `fixedTime`, or follows the system clock if there is none. Either way it can be advanced. */
export class TestClock {
  private fixedTimeMs: number | undefined;
  private offsetMs = 0;

  constructor(fixedTime?: string) {
    if (fixedTime) this.setTime(fixedTime);
  }

  getNow() {
    return new Date((this.fixedTimeMs ?? Date.now()) + this.offsetMs);
  }

  setTime(time: string) {
    this.fixedTimeMs = Date.parse(time);
    this.offsetMs = 0;
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
  }
}
