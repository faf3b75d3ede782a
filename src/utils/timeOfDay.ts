import { DAY_MINUTES, HOUR_MS } from '../constants/limits';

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
 * When daylight saving time ends, one hour repeats. Its second pass counts as
 * its last minute, so that no interval starts or ends twice.
 */
function getMinuteOfDay(date: Date): number {
  const hour = date.getHours();
  const isRepeatedHour = new Date(date.getTime() - HOUR_MS).getHours() === hour;
  return hour * 60 + (isRepeatedHour ? 59 : date.getMinutes());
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
  const minute = getMinuteOfDay(date);
  const start = parseTimeOfDay(startTime);
  const end = parseTimeOfDay(endTime);
  return start <= end
    ? minute >= start && minute < end
    : minute >= start || minute < end;
}
