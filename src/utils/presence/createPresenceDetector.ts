import type { LumaGrid } from '../../types/camera';
import { createBackgroundModel } from './createBackgroundModel';
import { getGeometricMean, hasFlaggedNeighbor } from './gridMath';
import { isLightOn, isLightStep } from './lightChanges';

/** 2 s for auto-exposure to converge, at the start and after a light step. */
const SETTLING_FRAME_COUNT = 8;
/** 1.6 % of the picture. Cells count only when they touch another one. */
const MIN_CHANGED_CELL_COUNT = 3;

export interface PresenceDetector {
  /**
   * Takes one grid every `FRAME_INTERVAL_MS`. Returns true when something has
   * moved into the picture or the room light has been switched on.
   */
  detectPresence(grid: LumaGrid): boolean;
}

function hasChangedRegion(changedCells: boolean[]): boolean {
  const regionCells = changedCells.filter(
    (isChanged, index) => isChanged && hasFlaggedNeighbor(changedCells, index),
  );
  return regionCells.length >= MIN_CHANGED_CELL_COUNT;
}

/** Returns a detector for the frames that follow `firstCells`. */
function createSceneDetector(
  firstCells: number[],
): (cells: number[]) => boolean {
  const background = createBackgroundModel(firstCells);
  let previousCells = firstCells;
  let previousBrightness = 0;
  /**
   * The brightness of the last frame with settled exposure. Light steps do not
   * replace it, so a lamp that fades in is measured over its whole rise.
   */
  let steadyBrightness: number | null = null;
  let framesSinceStep = 0;

  return cells => {
    framesSinceStep++;
    const isSettling = framesSinceStep < SETTLING_FRAME_COUNT;
    if (!isSettling) {
      steadyBrightness = previousBrightness;
    }
    const brightness = getGeometricMean(cells);
    const isSwitchedOn =
      steadyBrightness !== null && isLightOn(brightness, steadyBrightness);
    const isStep = isLightStep(cells, previousCells);
    previousCells = cells;
    previousBrightness = brightness;

    if (isSwitchedOn) {
      steadyBrightness = null;
    }
    if (isSwitchedOn || isStep) {
      background.reset(cells);
      framesSinceStep = 0;
      return isSwitchedOn;
    }
    const changedCells = background.update(cells, brightness, isSettling);
    return !isSettling && hasChangedRegion(changedCells);
  };
}

/** A new frame size has a new field of view, so it starts a new scene. */
export function createPresenceDetector(): PresenceDetector {
  let detectInScene: ((cells: number[]) => boolean) | null = null;
  let sceneSize = '';

  return {
    detectPresence({ cells, frameWidth, frameHeight }) {
      const frameSize = `${frameWidth}x${frameHeight}`;
      if (detectInScene === null || frameSize !== sceneSize) {
        detectInScene = createSceneDetector(cells);
        sceneSize = frameSize;
        return false;
      }
      return detectInScene(cells);
    },
  };
}
