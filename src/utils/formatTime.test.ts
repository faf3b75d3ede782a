import {
  formatAge,
  formatClock,
  formatDate,
  formatMinutes,
  formatTimeOfDay,
  formatTrialEnd,
  getLocalDayIndex,
} from './formatTime';

const US_24_HOUR = { locale: 'en-US', is24Hour: true };

test.each([
  ['00:05', 'en-US', true, '00:05', null],
  ['15:05', 'en-US', true, '15:05', null],
  ['00:05', 'en-US', false, '12:05', 'AM'],
  ['12:05', 'en-GB', false, '12:05', 'pm'],
  ['15:05', 'ja-JP', false, '3:05', '午後'],
  ['15:05', 'fi-FI', true, '15.05', null],
])(
  'the clock at %s in %s, 24-hour %s, is %s %s',
  (time, locale, is24Hour, digits, dayPeriod) => {
    const date = new Date(`2026-03-10T${time}`);

    expect(formatClock(date, { locale, is24Hour })).toEqual({
      digits,
      dayPeriod,
    });
  },
);

test.each([
  ['en-US', 'Tuesday, March 10'],
  ['de-DE', 'Dienstag, 10. März'],
])('the date in %s is %s', (locale, text) => {
  const date = new Date('2026-03-10T12:00');

  expect(formatDate(date, { locale, is24Hour: true })).toBe(text);
});

test.each([
  [true, /^22:30$/],
  [false, /^10:30\sPM$/],
])('a schedule time with 24-hour %s matches %s', (is24Hour, pattern) => {
  expect(formatTimeOfDay('22:30', { locale: 'en-US', is24Hour })).toMatch(
    pattern,
  );
});

test.each([
  ['2026-03-10T00:00', '2026-03-10T23:59', 0],
  ['2026-03-10T23:59', '2026-03-11T00:00', 1],
  ['2026-03-29T00:00', '2026-03-30T00:00', 1],
  ['2026-10-25T00:00', '2026-10-25T23:59', 0],
])('from %s to %s the day index grows by %i', (start, end, dayCount) => {
  expect(
    getLocalDayIndex(new Date(end)) - getLocalDayIndex(new Date(start)),
  ).toBe(dayCount);
});

test.each([
  ['2026-03-10T18:00', /18:00 today/],
  ['2026-03-11T09:00', /09:00 tomorrow/],
  ['2026-03-12T09:00', /09:00 Thursday, March 12/],
])('at noon on 10 March, a trial end at %s matches %s', (end, pattern) => {
  const now = new Date('2026-03-10T12:00');

  expect(formatTrialEnd(new Date(end), now, US_24_HOUR)).toMatch(pattern);
});

test.each([
  [0, 'Never'],
  [1, '1 min'],
  [60, '1 h'],
  [90, '90 min'],
  [1440, '24 h'],
])('a setting of %i minutes is %s', (minutes, text) => {
  expect(formatMinutes(minutes)).toBe(text);
});

test.each([
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_599_999, '59 min'],
  [3_600_000, '1 h'],
])('an age of %i ms is %s', (ageMs, text) => {
  expect(formatAge(ageMs)).toBe(text);
});
