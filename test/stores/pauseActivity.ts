import type { FakeDevice } from '../../dev/createFakeDevice';

/** Pauses and resumes as Android does: both clocks advance, but no timer runs. */
export function pauseActivity(device: FakeDevice, durationMs: number): void {
  device.lifecycle.pause();
  const getUptimeMs = performance.now.bind(performance);
  // The next installation of the fake timers replaces `performance`.
  performance.now = () => getUptimeMs() + durationMs;
  jest.setSystemTime(Date.now() + durationMs);
  device.lifecycle.resume();
}
