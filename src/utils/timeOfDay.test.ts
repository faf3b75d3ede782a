import {
  isWithinDailyInterval,
  parseTimeOfDay,
  serializeTimeOfDay,
} from './timeOfDay';

test.each([
  ['00:00', 0],
  ['06:30', 390],
  ['23:59', 1439],
])('%s is minute %i of the day', (time, minuteOfDay) => {
  expect(parseTimeOfDay(time)).toBe(minuteOfDay);
});

test.each([
  [0, '00:00'],
  [365, '06:05'],
  [-15, '23:45'],
  [1440, '00:00'],
])('minute %i is serialized as %s', (minuteOfDay, time) => {
  expect(serializeTimeOfDay(minuteOfDay)).toBe(time);
});

test.each([
  ['09:00', '17:00', '08:59', false],
  ['09:00', '17:00', '09:00', true],
  ['09:00', '17:00', '16:59', true],
  ['09:00', '17:00', '17:00', false],
  ['22:30', '06:30', '22:29', false],
  ['22:30', '06:30', '22:30', true],
  ['22:30', '06:30', '00:00', true],
  ['22:30', '06:30', '06:29', true],
  ['22:30', '06:30', '06:30', false],
  ['22:30', '00:00', '23:59', true],
  ['22:30', '00:00', '00:00', false],
  ['08:00', '08:00', '08:00', false],
])('%s to %s contains %s: %s', (startTime, endTime, time, isWithin) => {
  const date = new Date(`2026-03-10T${time}`);

  expect(isWithinDailyInterval(date, startTime, endTime)).toBe(isWithin);
});

describe('in the hour that repeats when daylight saving time ends', () => {
  const repeatedTime = new Date('2026-10-25T02:10+01:00');

  test('an interval that has started stays started', () => {
    expect(isWithinDailyInterval(repeatedTime, '02:30', '06:30')).toBe(true);
  });

  test('an interval that has ended stays ended', () => {
    expect(isWithinDailyInterval(repeatedTime, '22:30', '02:30')).toBe(false);
  });

  test('an interval that ends after that hour continues', () => {
    expect(isWithinDailyInterval(repeatedTime, '22:30', '03:00')).toBe(true);
  });
});
