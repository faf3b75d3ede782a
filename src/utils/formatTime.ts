import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/limits';
import { strings } from '../constants/strings';
import type { TimeFormat } from '../types/services';
import { parseTimeOfDay } from './timeOfDay';

export interface ClockText {
  digits: string;
  /** "AM" or "PM" in the locale's words. Null in 24-hour time. */
  dayPeriod: string | null;
}

function createTimeFormatter({
  locale,
  is24Hour,
}: TimeFormat): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, {
    hour: is24Hour ? '2-digit' : 'numeric',
    minute: '2-digit',
    // `hour12` would show midnight as 24:00, or noon as 0:00, in some locales.
    hourCycle: is24Hour ? 'h23' : 'h12',
  });
}

export function formatClock(date: Date, format: TimeFormat): ClockText {
  const parts = createTimeFormatter(format).formatToParts(date);
  return {
    digits: parts
      .filter(part => part.type !== 'dayPeriod')
      .map(part => part.value)
      .join('')
      .trim(),
    dayPeriod: parts.find(part => part.type === 'dayPeriod')?.value ?? null,
  };
}

export function formatDate(date: Date, { locale }: TimeFormat): string {
  return new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  }).format(date);
}

/** Formats `HH:MM` as the tablet shows times. */
export function formatTimeOfDay(time: string, format: TimeFormat): string {
  // No time zone changes its offset on this date, so every local time exists.
  const date = new Date(2024, 0, 15, 0, parseTimeOfDay(time));
  return createTimeFormatter(format).format(date);
}

/** Counts local calendar days from 1 January 1970. */
export function getLocalDayIndex(date: Date): number {
  const midnightMs = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
  );
  return midnightMs / (24 * HOUR_MS);
}

export function formatTrialEnd(
  end: Date,
  now: Date,
  format: TimeFormat,
): string {
  const nearDays = [strings.pro.today, strings.pro.tomorrow];
  const day =
    nearDays[getLocalDayIndex(end) - getLocalDayIndex(now)] ??
    formatDate(end, format);
  return strings.pro.trialUntil(createTimeFormatter(format).format(end), day);
}

/** Formats a setting in minutes, where 0 means never. */
export function formatMinutes(minutes: number): string {
  if (minutes === 0) {
    return strings.common.never;
  }
  return minutes % 60 === 0
    ? strings.common.hours(minutes / 60)
    : strings.common.minutes(minutes);
}

export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return strings.common.seconds(Math.floor(ageMs / SECOND_MS));
  }
  return ageMs < HOUR_MS
    ? strings.common.minutes(Math.floor(ageMs / MINUTE_MS))
    : strings.common.hours(Math.floor(ageMs / HOUR_MS));
}
