import type { LumaGrid } from '../../types/camera';

const WARM_UP_FRAME_COUNT = 8;
const MIN_LUMA_CHANGE = 12;
const MIN_CHANGED_CELL_COUNT = 3;
const LIGHT_SWITCH_RATIO = 2;

export interface PresenceDetector {
  /** Takes one grid every `FRAME_INTERVAL_MS`. True means: wake the panel. */
  detectPresence(grid: LumaGrid): boolean;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function createPresenceDetector(): PresenceDetector {
  let previousCells: number[] = [];
  let frameCount = 0;

  function detectPresence({ cells }: LumaGrid): boolean {
    const background = previousCells;
    previousCells = cells;
    frameCount++;
    if (frameCount <= WARM_UP_FRAME_COUNT) {
      return false;
    }
    const gain = (getMean(cells) + 1) / (getMean(background) + 1);
    if (gain < 1 / LIGHT_SWITCH_RATIO) {
      return false;
    }
    const changedCells = cells.filter(
      (luma, index) =>
        Math.abs(luma - gain * background[index]) > MIN_LUMA_CHANGE,
    );
    return (
      gain > LIGHT_SWITCH_RATIO || changedCells.length >= MIN_CHANGED_CELL_COUNT
    );
  }

  return { detectPresence };
}
