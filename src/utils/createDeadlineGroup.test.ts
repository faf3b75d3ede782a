import { createDeadlineGroup } from './createDeadlineGroup';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

test('checkAll fires the overdue deadlines and no others', () => {
  const group = createDeadlineGroup();
  const firedDelaysMs: number[] = [];
  for (const delayMs of [1000, 3000, 2000]) {
    group.create(() => firedDelaysMs.push(delayMs)).schedule(delayMs);
  }
  jest.spyOn(performance, 'now').mockReturnValue(2000);

  group.checkAll();

  expect(firedDelaysMs).toEqual([1000, 2000]);
});

test('checkAll skips a deadline that an earlier callback has cancelled', () => {
  const group = createDeadlineGroup();
  const onSecondDue = jest.fn();
  const first = group.create(() => second.cancel());
  const second = group.create(onSecondDue);
  first.schedule(1000);
  second.schedule(1000);
  jest.spyOn(performance, 'now').mockReturnValue(1000);

  group.checkAll();

  expect(onSecondDue).not.toHaveBeenCalled();
});

test('a deadline stays in the group after it has fired', () => {
  const group = createDeadlineGroup();
  const onDue = jest.fn();
  const deadline = group.create(onDue);
  deadline.schedule(0);
  group.checkAll();
  deadline.schedule(0);

  group.checkAll();

  expect(onDue).toHaveBeenCalledTimes(2);
});
