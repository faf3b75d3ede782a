/** One timeout on the monotonic clock, which a clock change does not affect. */
export interface Deadline {
  /** Replaces any earlier schedule. */
  schedule(delayMs: number): void;
  /** `uptimeMs` is a value of `performance.now()`. Infinity cancels. */
  scheduleAt(uptimeMs: number): void;
  cancel(): void;
  /** Fires now if overdue. Android runs no timer while the activity is paused. */
  check(): void;
}

export function createDeadline(onDue: () => void): Deadline {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;

  function cancel(): void {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  function runCallback(): void {
    cancel();
    onDue();
  }

  function schedule(delayMs: number): void {
    cancel();
    if (delayMs !== Infinity) {
      dueAt = performance.now() + delayMs;
      timer = setTimeout(runCallback, Math.max(0, Math.ceil(delayMs)));
    }
  }

  return {
    cancel,
    schedule,
    scheduleAt: uptimeMs => schedule(uptimeMs - performance.now()),
    check() {
      if (performance.now() >= dueAt) {
        runCallback();
      }
    },
  };
}
