import { TEST_START_TIME } from '../../test/prepareDevice';
import { advanceTime, startStores } from '../../test/startStores';
import { pauseActivity } from '../../test/stores/pauseActivity';
import { HOUR_MS, MINUTE_MS } from '../constants/limits';
import type { Stores } from './createStores';

async function startWithWeather() {
  const started = await startStores();
  await started.stores.weather.saveWeather(18, 'rain');
  return started;
}

function hasWeather({ weather }: Stores): boolean {
  return weather.getState().currentWeather !== null;
}

test.each([
  [3 * HOUR_MS, true],
  [3 * HOUR_MS + 1, false],
])('weather that is %i ms old is shown: %s', async (ageMs, isShown) => {
  const { stores } = await startWithWeather();

  await advanceTime(ageMs);

  expect(hasWeather(stores)).toBe(isShown);
});

test('a repeated report is current for another 3 h', async () => {
  const { stores } = await startWithWeather();
  await advanceTime(2 * HOUR_MS);

  await stores.weather.saveWeather(18, 'rain');
  await advanceTime(3 * HOUR_MS);

  expect(hasWeather(stores)).toBe(true);
});

test.each([
  [3 * HOUR_MS, true],
  [3 * HOUR_MS + 1, false],
  [-1, false],
])(
  'after a restart %i ms later on the clock, weather is shown: %s',
  async (downtimeMs, isShown) => {
    const { restart } = await startWithWeather();

    expect(hasWeather(await restart(downtimeMs))).toBe(isShown);
  },
);

test('weather is hidden once the clock is set back before it', async () => {
  const { stores } = await startWithWeather();

  jest.setSystemTime(TEST_START_TIME.getTime() - HOUR_MS);
  await advanceTime(MINUTE_MS);

  expect(hasWeather(stores)).toBe(false);
});

test('weather that expired during a pause is hidden on resume', async () => {
  const { stores, device } = await startWithWeather();

  pauseActivity(device, 4 * HOUR_MS);

  expect(hasWeather(stores)).toBe(false);
});
