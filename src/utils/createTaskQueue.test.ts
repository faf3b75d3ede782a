import { createTaskQueue } from './createTaskQueue';
import { waitMs } from './timing';

beforeEach(() => jest.useFakeTimers());

test("resolves with the task's result", async () => {
  const enqueue = createTaskQueue();
  await expect(enqueue(async () => 7)).resolves.toBe(7);
});

test("rejects with the task's error", async () => {
  const enqueue = createTaskQueue();
  const result = enqueue(() => Promise.reject(new Error('Disk full')));
  await expect(result).rejects.toThrow('Disk full');
});

test('turns a synchronous exception into a rejection', async () => {
  const enqueue = createTaskQueue();
  const result = enqueue(() => {
    throw new Error('Invalid state');
  });
  await expect(result).rejects.toThrow('Invalid state');
});

test('starts each task after the previous one has ended', async () => {
  const enqueue = createTaskQueue();
  const startTimesMs: number[] = [];
  for (const durationMs of [300, 20, 1]) {
    enqueue(() => {
      startTimesMs.push(performance.now());
      return waitMs(durationMs);
    });
  }

  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 300, 320]);
});

test('runs the next task after a rejection', async () => {
  const enqueue = createTaskQueue();
  enqueue(() => Promise.reject(new Error('Disk full')));
  await expect(enqueue(async () => 'stored')).resolves.toBe('stored');
});

test('a pending task does not block another queue', async () => {
  createTaskQueue()(() => waitMs(1000));
  await expect(createTaskQueue()(async () => 7)).resolves.toBe(7);
});
