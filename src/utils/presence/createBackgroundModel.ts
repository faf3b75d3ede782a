import { fitExposureCurve } from './fitExposureCurve';
import { getGeometricMean, hasFlaggedNeighbor } from './gridMath';

/** A smaller change is flicker or a faint shadow, even on a noiseless camera. */
const MIN_LUMA_CHANGE = 3;
const MIN_RELATIVE_CHANGE = 0.06;
/** 5 mean absolute errors are 4 standard deviations of Gaussian noise. */
const NOISE_FACTOR = 5;
/** A cell shows motion when its threshold is this multiple of the frame's. */
const MOVING_CELL_FACTOR = 2;

// Each rate is the weight of the newest frame in a running mean.
/** 2.5 s: follows daylight and clouds, but not a person. */
const BACKGROUND_RATE = 1 / 10;
/** 0.5 s: the background starts from one noisy frame. */
const SETTLING_BACKGROUND_RATE = 1 / 2;
/** 1 s: sensor noise changes as fast as the camera's gain. */
const FRAME_NOISE_RATE = 1 / 4;
/** 60 s: remembers a television through a still picture. */
const CELL_NOISE_RATE = 1 / 240;

export interface BackgroundModel {
  /** Learns from `cells`, and flags those that differed from the background. */
  update(cells: number[], brightness: number, isSettling: boolean): boolean[];
  /** Replaces the background. The noise levels are kept. */
  reset(cells: number[]): void;
}

/** Tracks the luma and the noise of each cell of the empty scene. */
export function createBackgroundModel(firstCells: number[]): BackgroundModel {
  let background = firstCells;
  /** Mean absolute errors: of each cell, and of a typical cell. */
  const cellNoise = firstCells.map(() => 0);
  let frameNoise = 0;
  const fitWeights = firstCells.map(() => 1);
  let frameCount = 0;

  function findChangedCells(errors: number[], brightness: number): boolean[] {
    const frameThreshold = Math.max(
      MIN_LUMA_CHANGE,
      MIN_RELATIVE_CHANGE * brightness,
      NOISE_FACTOR * frameNoise,
    );
    // A television or foliage makes jumps that no noise level predicts, and
    // spills into the adjacent cells, so its whole area is excluded.
    const movingCells = cellNoise.map(
      noise => NOISE_FACTOR * noise > MOVING_CELL_FACTOR * frameThreshold,
    );
    return errors.map(
      (error, index) =>
        error > frameThreshold &&
        error > NOISE_FACTOR * cellNoise[index] &&
        !movingCells[index] &&
        !hasFlaggedNeighbor(movingCells, index),
    );
  }

  function update(
    cells: number[],
    brightness: number,
    isSettling: boolean,
  ): boolean[] {
    const expected = fitExposureCurve(background, cells, fitWeights);
    const errors = cells.map((luma, index) => Math.abs(luma - expected[index]));
    const changedCells = findChangedCells(errors, brightness);

    // Until a running mean has enough frames, it is the mean of all frames.
    frameCount++;
    const frameRate = Math.max(FRAME_NOISE_RATE, 1 / frameCount);
    const cellRate = Math.max(CELL_NOISE_RATE, 1 / frameCount);
    frameNoise += frameRate * (getGeometricMean(errors) - frameNoise);
    for (let index = 0; index < errors.length; index++) {
      // A person who approaches slowly must not be learned as noise.
      if (isSettling || !changedCells[index]) {
        cellNoise[index] += cellRate * (errors[index] - cellNoise[index]);
      }
      // Noisy and changed cells say little about the next frame's exposure.
      const deviation =
        1 + (changedCells[index] ? errors[index] : cellNoise[index]);
      fitWeights[index] = 1 / (deviation * deviation);
    }

    const rate = isSettling ? SETTLING_BACKGROUND_RATE : BACKGROUND_RATE;
    background = expected.map(
      (luma, index) => luma + rate * (cells[index] - luma),
    );
    return changedCells;
  }

  return {
    update,
    reset(cells) {
      background = cells;
    },
  };
}
