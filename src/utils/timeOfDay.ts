import { DAY_MINUTES } from '../constants/limits';

/** Converts `HH:MM` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Converts minutes since midnight to `HH:MM`, wrapping around the day. */
export function serializeTimeOfDay(minuteOfDay: number): string {
  const wrappedMinute = (minuteOfDay + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(wrappedMinute / 60), wrappedMinute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/**
 * Tests the local time of `date` against an interval that includes `startTime`,
 * excludes `endTime` and may cross midnight. Equal times are an empty interval.
 */
export function isWithinDailyInterval(
  date: Date,
  startTime: string,
  endTime: string,
): boolean {
  const minute = date.getHours() * 60 + date.getMinutes();
  const start = parseTimeOfDay(startTime);
  const end = parseTimeOfDay(endTime);
  return start <= end
    ? minute >= start && minute < end
    : minute >= start || minute < end;
}
