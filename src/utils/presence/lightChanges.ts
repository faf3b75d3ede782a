/** Luma is gamma-encoded, so this is about 2.5 times the light. */
const LIGHT_ON_RATIO = 1.5;
/** Added before taking that ratio, which is unstable near black. */
const DARK_LUMA = 16;
/** A step changes `STEP_CELL_FRACTION` of the cells by this ratio, one way. */
const STEP_RATIO = 1.1;
const STEP_CELL_FRACTION = 0.75;

/** True when the light or the exposure changed across the whole picture. */
export function isLightStep(cells: number[], previousCells: number[]): boolean {
  let brighterCount = 0;
  let darkerCount = 0;
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] > STEP_RATIO * previousCells[index]) {
      brighterCount++;
    } else if (previousCells[index] > STEP_RATIO * cells[index]) {
      darkerCount++;
    }
  }
  return (
    Math.max(brighterCount, darkerCount) > STEP_CELL_FRACTION * cells.length
  );
}

/** True when `brightness` has risen by more than an exposure step. */
export function isLightOn(
  brightness: number,
  steadyBrightness: number,
): boolean {
  return (
    brightness + DARK_LUMA > LIGHT_ON_RATIO * (steadyBrightness + DARK_LUMA)
  );
}
