import type { TemperatureUnit } from '../types/model';

export function formatTemperature(
  tempC: number,
  unit: TemperatureUnit,
): string {
  const degrees = unit === 'fahrenheit' ? (tempC * 9) / 5 + 32 : tempC;
  // A template literal writes negative zero as "0".
  return `${Math.round(degrees)}°`;
}
