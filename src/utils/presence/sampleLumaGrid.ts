import type { LumaGrid } from '../../types/camera';

/** The time between two analyzed frames. The detector counts time in frames. */
export const FRAME_INTERVAL_MS = 250;

export const GRID_COLUMN_COUNT = 16;
export const GRID_ROW_COUNT = 12;

const SAMPLES_PER_CELL_SIDE = 4;

/** The Y plane of a YUV frame. */
export interface LumaPlane {
  luma: Uint8Array;
  width: number;
  height: number;
  /** At least `width`. The last row may lack its padding. */
  bytesPerRow: number;
}

/** Returns `count` evenly spaced pixel coordinates below `length`. */
function getSampleCoordinates(count: number, length: number): number[] {
  'worklet';
  const coordinates: number[] = [];
  for (let index = 0; index < count; index++) {
    coordinates.push(Math.floor(((index + 0.5) * length) / count));
  }
  return coordinates;
}

/**
 * Reduces a frame to the mean luma of each grid cell. It reads a fixed number
 * of evenly spaced pixels, so its cost does not depend on the resolution.
 */
export function sampleLumaGrid(plane: LumaPlane): LumaGrid {
  'worklet';
  const { luma, width, height, bytesPerRow } = plane;
  const byteCount = (height - 1) * bytesPerRow + width;
  if (luma.length < byteCount) {
    throw new RangeError(
      `luma has ${luma.length} bytes, but the frame needs ${byteCount}`,
    );
  }

  const side = SAMPLES_PER_CELL_SIDE;
  const sampleXs = getSampleCoordinates(GRID_COLUMN_COUNT * side, width);
  const sampleYs = getSampleCoordinates(GRID_ROW_COUNT * side, height);
  const cells: number[] = [];
  for (let top = 0; top < sampleYs.length; top += side) {
    for (let left = 0; left < sampleXs.length; left += side) {
      let sum = 0;
      for (let y = top; y < top + side; y++) {
        const rowOffset = sampleYs[y] * bytesPerRow;
        for (let x = left; x < left + side; x++) {
          sum += luma[rowOffset + sampleXs[x]];
        }
      }
      cells.push(sum / (side * side));
    }
  }
  return { cells, frameWidth: width, frameHeight: height };
}
