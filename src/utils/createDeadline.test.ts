import { createDeadline } from './createDeadline';

const onDue = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onDue.mockClear();
});

afterEach(() => jest.restoreAllMocks());

/** Moves the monotonic clock while no timer runs, as a paused activity does. */
function setUptimeWhilePaused(uptimeMs: number): void {
  jest.spyOn(performance, 'now').mockReturnValue(uptimeMs);
}

test.each([
  [999, 0],
  [1000, 1],
  [5000, 1],
])('after %i ms a 1,000 ms deadline has fired %i times', (elapsedMs, count) => {
  createDeadline(onDue).schedule(1000);
  jest.advanceTimersByTime(elapsedMs);
  expect(onDue).toHaveBeenCalledTimes(count);
});

test('a fractional delay never fires early', () => {
  createDeadline(onDue).schedule(10.4);
  jest.advanceTimersByTime(10);
  expect(onDue).not.toHaveBeenCalled();
});

test('a new schedule replaces the earlier one', () => {
  const deadline = createDeadline(onDue);
  deadline.schedule(1000);
  deadline.schedule(2000);
  jest.advanceTimersByTime(1999);
  expect(onDue).not.toHaveBeenCalled();
});

test('cancel removes the timer', () => {
  const deadline = createDeadline(onDue);
  deadline.schedule(1000);
  deadline.cancel();
  expect(jest.getTimerCount()).toBe(0);
});

test.each(['schedule', 'scheduleAt'] as const)(
  '%s with Infinity cancels',
  method => {
    const deadline = createDeadline(onDue);
    deadline.schedule(1000);
    deadline[method](Infinity);
    expect(jest.getTimerCount()).toBe(0);
  },
);

test.each([
  [399, 0],
  [400, 1],
])('scheduleAt counts from the uptime: %i ms, %i calls', (elapsedMs, count) => {
  jest.advanceTimersByTime(600);
  createDeadline(onDue).scheduleAt(1000);
  jest.advanceTimersByTime(elapsedMs);
  expect(onDue).toHaveBeenCalledTimes(count);
});

test('a deadline in the past fires from a timer, not during the call', () => {
  createDeadline(onDue).schedule(-1000);
  expect(onDue).not.toHaveBeenCalled();
  jest.advanceTimersByTime(0);
  expect(onDue).toHaveBeenCalledTimes(1);
});

test('the callback can schedule its own deadline again', () => {
  const deadline = createDeadline(() => {
    onDue();
    deadline.schedule(1000);
  });
  deadline.schedule(1000);
  jest.advanceTimersByTime(3000);
  expect(onDue).toHaveBeenCalledTimes(3);
});

test.each([
  [999, 0],
  [1000, 1],
])('check after a pause of %i ms fires %i times', (pauseMs, count) => {
  const deadline = createDeadline(onDue);
  deadline.schedule(1000);
  setUptimeWhilePaused(pauseMs);
  deadline.check();
  expect(onDue).toHaveBeenCalledTimes(count);
});

test('a deadline that check has fired does not fire again', () => {
  const deadline = createDeadline(onDue);
  deadline.schedule(1000);
  setUptimeWhilePaused(1000);
  deadline.check();
  deadline.check();
  jest.advanceTimersByTime(1000);
  expect(onDue).toHaveBeenCalledTimes(1);
});

test('a change of the wall clock does not make a deadline due', () => {
  const deadline = createDeadline(onDue);
  deadline.schedule(1000);
  jest.setSystemTime(Date.now() + 60_000);
  deadline.check();
  expect(onDue).not.toHaveBeenCalled();
});
