import type { Page } from 'playwright-core';
import type { WeatherCondition } from '../../src/types/model';
import type { Shot } from './shot';
import { enterStandby } from './steps';

async function showWeather(
  page: Page,
  tempC: number,
  condition: WeatherCondition,
): Promise<void> {
  await page.evaluate(
    weather =>
      window.preview.stores.weather.saveWeather(
        weather.tempC,
        weather.condition,
      ),
    { tempC, condition },
  );
  await enterStandby(page);
}

const WEATHER_SAMPLES: [WeatherCondition, tempC: number, time: string][] = [
  ['clear', 24, '2027-01-12T13:05'],
  ['cloudy', 12, '2027-01-13T08:30'],
  ['rain', 18, '2027-01-11T21:47'],
  ['snow', -12, '2027-01-12T17:20'],
  ['storm', 21, '2027-01-13T20:08'],
  ['fog', -0.2, '2027-01-11T06:40'],
];

export const STANDBY_SHOTS: Shot[] = [
  { name: 'standby-no-weather', scenario: 'free', prepare: enterStandby },
  ...WEATHER_SAMPLES.map(
    ([condition, tempC, time]): Shot => ({
      name: `standby-${condition}`,
      scenario: 'owned',
      time,
      prepare: page => showWeather(page, tempC, condition),
    }),
  ),
  {
    name: 'standby-night-no-photo',
    scenario: 'owned',
    time: '2027-01-12T00:00',
    storedValues: { photoEnabled: false },
    prepare: page => showWeather(page, 4, 'clear'),
  },
  {
    name: 'standby-12-hour',
    scenario: 'owned',
    locale: 'en-US',
    time: '2027-09-29T10:08',
    storedValues: { temperatureUnit: 'fahrenheit' },
    async prepare(page) {
      await page.evaluate(() => window.preview.controls.is24Hour.set(false));
      await showWeather(page, 38, 'cloudy');
    },
  },
  {
    name: 'standby-longest-date',
    scenario: 'free',
    locale: 'pt-BR',
    time: '2027-11-29T20:00',
    prepare: enterStandby,
  },
];
