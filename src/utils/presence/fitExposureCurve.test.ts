import { fitExposureCurve } from './fitExposureCurve';

const background = [20, 60, 100, 140, 180, 220];
const equalWeights = background.map(() => 1);

function matchLuma(values: number[]) {
  return values.map(value => expect.closeTo(value, 1));
}

test.each<[string, (luma: number) => number]>([
  ['a gain', luma => 0.7 * luma],
  ['an offset', luma => luma + 15],
  ['a quadratic tone curve', luma => (luma * luma) / 255],
])('%s is reproduced', (_, mapLuma) => {
  const cells = background.map(mapLuma);

  expect(fitExposureCurve(background, cells, equalWeights)).toEqual(
    matchLuma(cells),
  );
});

test('a cell with weight 0 does not affect the curve', () => {
  const cells = [255, ...background.slice(1)];
  const weights = [0, ...equalWeights.slice(1)];

  expect(fitExposureCurve(background, cells, weights)).toEqual(
    matchLuma(background),
  );
});

test('a uniform background maps to the mean of the cells', () => {
  expect(fitExposureCurve([0, 0, 0], [4, 5, 6], [1, 1, 1])).toEqual(
    matchLuma([5, 5, 5]),
  );
});
