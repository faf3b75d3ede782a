import { MINUTE_MS } from '../constants/limits';

const RADIUS_DP = 16;
/** Coprime, so that the path covers the area instead of one closed curve. */
const X_PERIOD_MINUTES = 31;
const Y_PERIOD_MINUTES = 43;

/** An offset in dp that moves a few dp each minute. */
export function getBurnInOffset(timeMs: number): { x: number; y: number } {
  const phase = (2 * Math.PI * timeMs) / MINUTE_MS;
  return {
    x: Math.round(RADIUS_DP * Math.sin(phase / X_PERIOD_MINUTES)),
    y: Math.round(RADIUS_DP * Math.sin(phase / Y_PERIOD_MINUTES)),
  };
}
