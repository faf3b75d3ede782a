export interface PreviewClock {
  /** The tablet's time minus the browser's. */
  offsetMs: number;
}

/** Shifts `Date` by `offsetMs`. Timers are not affected, as on Android. */
export function installClock(): PreviewClock {
  const clock: PreviewClock = { offsetMs: 0 };
  const BrowserDate = Date;
  const getTimeMs = (): number => BrowserDate.now() + clock.offsetMs;

  window.Date = new Proxy(BrowserDate, {
    construct: (target, parameters) =>
      Reflect.construct(
        target,
        parameters.length === 0 ? [getTimeMs()] : parameters,
      ),
    get: (target, property) =>
      property === 'now' ? getTimeMs : Reflect.get(target, property),
  });
  return clock;
}
