import { getGeometricMean, hasFlaggedNeighbor } from './gridMath';

test.each([
  ['the cell to the right', 16, 17, true],
  ['a diagonal cell', 16, 1, true],
  ['the cell itself', 16, 16, false],
  ['a cell two columns away', 16, 18, false],
  ['the end of the previous row', 16, 15, false],
  ['the start of the next row', 15, 16, false],
])('neighbors: %s', (_, index, flaggedIndex, expected) => {
  const flags = new Array<boolean>(192).fill(false);
  flags[flaggedIndex] = true;

  expect(hasFlaggedNeighbor(flags, index)).toBe(expected);
});

test.each([
  [[0, 0], 0],
  [[0, 255], 15],
])('the geometric mean of %j is %d', (values, expected) => {
  expect(getGeometricMean(values)).toBeCloseTo(expected);
});
