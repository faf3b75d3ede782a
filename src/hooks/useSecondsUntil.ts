import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../constants/limits';

/**
 * Whole seconds until `uptimeMs`, a value of `performance.now()`; negative once
 * it has passed. The component renders again each time the result changes.
 */
export function useSecondsUntil(uptimeMs: number | null): number | null {
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (uptimeMs === null) {
      return;
    }
    const remainingMs = uptimeMs - performance.now();
    const delayMs =
      remainingMs - (Math.ceil(remainingMs / SECOND_MS) - 1) * SECOND_MS;
    const timer = setTimeout(countTick, Math.ceil(delayMs));
    return () => clearTimeout(timer);
  }, [uptimeMs, tickCount]);

  return uptimeMs === null
    ? null
    : Math.ceil((uptimeMs - performance.now()) / SECOND_MS);
}
