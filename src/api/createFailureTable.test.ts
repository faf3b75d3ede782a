import {
  createFailureTable,
  MAX_SOURCE_COUNT,
  type FailureTable,
} from './createFailureTable';

function recordFailures(table: FailureTable, failureCount: number): void {
  for (let index = 0; index < failureCount; index += 1) {
    table.recordFailure('hub');
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  [59_999, 1],
  [60_000, 0],
])(
  'an 11th failure %i ms after the first blocks for %i ms',
  (elapsedMs, blockedMs) => {
    const table = createFailureTable();
    recordFailures(table, 10);
    jest.advanceTimersByTime(elapsedMs);

    table.recordFailure('hub');

    expect(table.getBlockedMs('hub')).toBe(blockedMs);
  },
);

test('a change of the wall clock does not end a block', () => {
  const table = createFailureTable();
  recordFailures(table, 11);

  jest.setSystemTime(Date.now() + 3_600_000);

  expect(table.getBlockedMs('hub')).toBe(60_000);
});

test('stays bounded with 100,000 sources', () => {
  const table = createFailureTable();

  for (let index = 0; index < 100_000; index += 1) {
    table.recordFailure(`source ${index}`);
  }

  expect(table.getSourceCount()).toBe(MAX_SOURCE_COUNT);
});

test('a full table still blocks a new source', () => {
  const table = createFailureTable();
  for (let index = 0; index < MAX_SOURCE_COUNT; index += 1) {
    table.recordFailure(`source ${index}`);
  }

  recordFailures(table, 11);

  expect(table.getBlockedMs('hub')).toBe(60_000);
});
