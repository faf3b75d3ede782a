import { getRetryDelayMs } from './getRetryDelayMs';

test.each([
  [0, 5000],
  [1, 10_000],
  [2, 20_000],
  [3, 40_000],
  [4, 60_000],
  [5, 60_000],
  [100_000, 60_000],
])('retry %i waits %i ms', (retryAttempt, delayMs) => {
  expect(getRetryDelayMs(retryAttempt)).toBe(delayMs);
});
