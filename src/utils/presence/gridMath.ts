import { GRID_COLUMN_COUNT, GRID_ROW_COUNT } from './sampleLumaGrid';

/** True when `flags` is set for a cell that touches the cell at `index`. */
export function hasFlaggedNeighbor(flags: boolean[], index: number): boolean {
  const column = index % GRID_COLUMN_COUNT;
  const row = Math.floor(index / GRID_COLUMN_COUNT);
  const lastColumn = Math.min(column + 1, GRID_COLUMN_COUNT - 1);
  const lastRow = Math.min(row + 1, GRID_ROW_COUNT - 1);
  for (let y = Math.max(row - 1, 0); y <= lastRow; y++) {
    for (let x = Math.max(column - 1, 0); x <= lastColumn; x++) {
      const neighborIndex = y * GRID_COLUMN_COUNT + x;
      if (neighborIndex !== index && flags[neighborIndex]) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Returns the geometric mean of non-negative `values`, offset by 1 to allow 0.
 * A few large values, such as a lamp or a television, barely move it.
 */
export function getGeometricMean(values: number[]): number {
  let logSum = 0;
  for (let index = 0; index < values.length; index++) {
    logSum += Math.log(values[index] + 1);
  }
  return Math.exp(logSum / values.length) - 1;
}
