/** The only source of the time, so that tests and the demo can set it. */
export class Clock {
  now(): Date {
    return new Date();
  }
}

/** A running clock that can be moved to another moment. */
export class MovableClock extends Clock {
  private offsetMs = 0;

  override now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(moment: Date | string): void {
    this.offsetMs = new Date(moment).getTime() - Date.now();
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
