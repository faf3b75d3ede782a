import { applyTimeout, waitMs } from './timing';

beforeEach(() => jest.useFakeTimers());

describe('waitMs', () => {
  test.each([
    [499, 0],
    [500, 1],
  ])(
    'after %i of 500 ms it has resolved %i times',
    async (elapsedMs, count) => {
      const onResolved = jest.fn();
      waitMs(500).then(onResolved);
      await jest.advanceTimersByTimeAsync(elapsedMs);
      expect(onResolved).toHaveBeenCalledTimes(count);
    },
  );
});

describe('applyTimeout', () => {
  test('resolves with a result that arrives just in time', async () => {
    const result = applyTimeout(
      waitMs(999).then(() => 'token'),
      1000,
    );
    await jest.advanceTimersByTimeAsync(999);
    await expect(result).resolves.toBe('token');
  });

  test("rejects with the operation's error", async () => {
    const result = applyTimeout(Promise.reject(new Error('Key lost')), 1000);
    await expect(result).rejects.toThrow('Key lost');
  });

  test('rejects at the timeout, and names it', async () => {
    const onRejected = jest.fn();
    applyTimeout(waitMs(1001), 1000).catch(onRejected);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onRejected).toHaveBeenCalledWith(
      new Error('Operation timed out after 1000 ms'),
    );
  });

  test.each([
    ['resolved', () => Promise.resolve()],
    ['rejected', () => Promise.reject(new Error('Key lost'))],
  ])('leaves no timer once the operation has %s', async (_, runOperation) => {
    applyTimeout(runOperation(), 1000).catch(() => {});
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
