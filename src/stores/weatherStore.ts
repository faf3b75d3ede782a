import { createStore } from 'zustand/vanilla';
import { HOUR_MS } from '../constants/limits';
import type { Weather, WeatherCondition } from '../types/model';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import type { ClockStore } from './clockStore';
import type { StorageStore } from './storageStore';

const MAX_AGE_MS = 3 * HOUR_MS;

export interface WeatherState {
  /** Null when the stored weather is too old or dated in the future. */
  currentWeather: Weather | null;
}

export interface WeatherStore extends ReadableStore<WeatherState> {
  start(): void;
  saveWeather(tempC: number, condition: WeatherCondition): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  clock: ClockStore;
  deadlines: DeadlineGroup;
}

export function createWeatherStore({
  storage,
  clock,
  deadlines,
}: Dependencies): WeatherStore {
  const store = createStore<WeatherState>(() => ({ currentWeather: null }));
  const expiry = deadlines.create(checkAge);

  function checkAge(): void {
    const { weather } = storage.getValues();
    const ageMs = weather
      ? Date.now() - Date.parse(weather.updatedAt)
      : Infinity;
    const isCurrent = ageMs >= 0 && ageMs <= MAX_AGE_MS;
    expiry.schedule(isCurrent ? MAX_AGE_MS - ageMs + 1 : Infinity);
    store.setState({ currentWeather: isCurrent ? weather : null });
  }

  return {
    ...store,
    start() {
      checkAge();
      [storage, clock].forEach(source => source.subscribe(checkAge));
    },
    saveWeather: (tempC, condition) =>
      storage.save({
        weather: { tempC, condition, updatedAt: new Date().toISOString() },
      }),
  };
}
