import { DAY_MINUTES, MINUTE_MS } from '../constants/limits';
import { getBurnInOffset } from './getBurnInOffset';

const offsets = Array.from({ length: DAY_MINUTES }, (_, minute) =>
  getBurnInOffset(Date.UTC(2026, 2, 10) + minute * MINUTE_MS),
);

test('the offset moves at most 5 dp in a minute', () => {
  const distances = offsets
    .slice(1)
    .map(({ x, y }, index) =>
      Math.hypot(x - offsets[index].x, y - offsets[index].y),
    );

  expect(Math.max(...distances)).toBeLessThanOrEqual(5);
});

test.each(['x', 'y'] as const)('%s covers -16 to 16 dp in a day', axis => {
  const positions = offsets.map(offset => offset[axis]);

  expect([Math.min(...positions), Math.max(...positions)]).toEqual([-16, 16]);
});
