import { SECOND_MS } from '../constants/limits';

const FIRST_DELAY_MS = 5 * SECOND_MS;
const MAX_DELAY_MS = 60 * SECOND_MS;

/** 5, 10, 20, 40, then 60 s. `retryAttempt` counts from 0. */
export function getRetryDelayMs(retryAttempt: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** retryAttempt, MAX_DELAY_MS);
}
