/** Keeps the equations solvable when the background has one or two tones. */
const REGULARIZATION = 1e-5;
const MID_LUMA = 128;

/**
 * Returns `background` as the current exposure would show it. A change of gain,
 * gamma or black level maps all luma values through one smooth curve; this is
 * the weighted least-squares quadratic from `background` to `cells`.
 */
export function fitExposureCurve(
  background: number[],
  cells: number[],
  weights: number[],
): number[] {
  // With x as the centered background and y as the change, the curve is
  // y = a + b·x + c·x². sN is the sum of x^N, and tN the sum of y·x^N.
  let s0 = 0;
  let s1 = 0;
  let s2 = 0;
  let s3 = 0;
  let s4 = 0;
  let t0 = 0;
  let t1 = 0;
  let t2 = 0;
  for (let index = 0; index < cells.length; index++) {
    const weight = weights[index];
    const x = background[index] / MID_LUMA - 1;
    const y = cells[index] - background[index];
    s0 += weight;
    s1 += weight * x;
    s2 += weight * x * x;
    s3 += weight * x * x * x;
    s4 += weight * x * x * x * x;
    t0 += weight * y;
    t1 += weight * y * x;
    t2 += weight * y * x * x;
  }

  // Eliminating a from the normal equations leaves a 2×2 system for b and c.
  const m11 = s2 - (s1 * s1) / s0 + REGULARIZATION * s0;
  const m12 = s3 - (s1 * s2) / s0;
  const m22 = s4 - (s2 * s2) / s0 + REGULARIZATION * s0;
  const v1 = t1 - (s1 * t0) / s0;
  const v2 = t2 - (s2 * t0) / s0;
  const determinant = m11 * m22 - m12 * m12;
  const b = (v1 * m22 - v2 * m12) / determinant;
  const c = (v2 * m11 - v1 * m12) / determinant;
  const a = (t0 - b * s1 - c * s2) / s0;

  return background.map(luma => {
    const x = luma / MID_LUMA - 1;
    return luma + a + b * x + c * x * x;
  });
}
