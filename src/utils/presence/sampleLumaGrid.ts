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

/**
 * Reduces a frame to the mean luma of each grid cell. It reads a fixed number
 * of evenly spaced pixels, so its cost does not depend on the resolution.
 */
export function sampleLumaGrid(plane: LumaPlane): LumaGrid {
  'worklet';
  const { luma, width, height, bytesPerRow } = plane;
  const side = SAMPLES_PER_CELL_SIDE;
  const columnCount = GRID_COLUMN_COUNT;
  const rowCount = GRID_ROW_COUNT;

  function getSampleOffsets(count: number, length: number): number[] {
    const offsets: number[] = [];
    for (let index = 0; index < count; index++) {
      offsets.push(Math.floor(((index + 0.5) * length) / count));
    }
    return offsets;
  }
  const xOffsets = getSampleOffsets(columnCount * side, width);
  const yOffsets = getSampleOffsets(rowCount * side, height);

  const cells: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      let sum = 0;
      for (let y = row * side; y < (row + 1) * side; y++) {
        const rowStart = yOffsets[y] * bytesPerRow;
        for (let x = column * side; x < (column + 1) * side; x++) {
          sum += luma[rowStart + xOffsets[x]];
        }
      }
      cells.push(sum / (side * side));
    }
  }
  return { cells, frameWidth: width, frameHeight: height };
}
