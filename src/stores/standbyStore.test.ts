import type { ScenarioName } from '../../dev/scenarios';
import { advanceTime, startStores } from '../../test/startStores';
import { pauseActivity } from '../../test/stores/pauseActivity';
import { isAsleep } from '../../test/stores/storeQueries';
import { HOUR_MS, MINUTE_MS } from '../constants/limits';
import type { Stores } from './createStores';

const TIMEOUT_MS = 2 * MINUTE_MS;
const TIMEOUT_BOUNDARY = [
  [TIMEOUT_MS - 1, false],
  [TIMEOUT_MS, true],
] as const;

function startWithTimeout(scenario: ScenarioName = 'free') {
  return startStores({ scenario, values: { standbyMinutes: 2 } });
}

test('standbyMinutes 0 never starts standby', async () => {
  const { stores } = await startStores({ scenario: 'free' });

  await advanceTime(5 * HOUR_MS);

  expect(isAsleep(stores)).toBe(false);
});

describe.each<[string, (stores: Stores) => void]>([
  ['a touch', stores => stores.activity.recordInteraction()],
  ['a wake while awake', stores => stores.standby.wake()],
  [
    'a wake from standby',
    stores => {
      stores.standby.sleep();
      stores.standby.wake();
    },
  ],
])('%s restarts the idle timeout', (_, interact) => {
  test.each(TIMEOUT_BOUNDARY)(
    '%i ms later the panel is asleep: %s',
    async (elapsedMs, expected) => {
      const { stores } = await startWithTimeout();
      await advanceTime(MINUTE_MS);

      interact(stores);
      await advanceTime(elapsedMs);

      expect(isAsleep(stores)).toBe(expected);
    },
  );
});

describe('the idle timeout does not run', () => {
  test('in Setup', async () => {
    const { stores } = await startWithTimeout('fresh');

    await advanceTime(TIMEOUT_MS);

    expect(isAsleep(stores)).toBe(false);
  });

  test.each([
    ['Settings', 'free'],
    ['the PIN prompt', 'owned-with-pin'],
  ] as const)('in %s', async (_, scenario) => {
    const { stores } = await startWithTimeout(scenario);
    stores.screen.openSettings();

    await advanceTime(2 * TIMEOUT_MS);

    expect(isAsleep(stores)).toBe(false);
  });

  test('while the keyboard is open', async () => {
    const { stores, device } = await startWithTimeout();
    device.keyboard.open();

    await advanceTime(2 * TIMEOUT_MS);

    expect(isAsleep(stores)).toBe(false);
  });

  test('while a temporary page shows', async () => {
    const { stores } = await startWithTimeout();
    stores.page.showTemporaryPage('http://door.test/', 600);

    await advanceTime(2 * TIMEOUT_MS);

    expect(isAsleep(stores)).toBe(false);
  });
});

test.each(TIMEOUT_BOUNDARY)(
  '%i ms after the keyboard closes the panel is asleep: %s',
  async (elapsedMs, expected) => {
    const { stores, device } = await startWithTimeout();
    device.keyboard.open();
    await advanceTime(10.5 * MINUTE_MS);

    device.keyboard.close();
    await advanceTime(elapsedMs);

    expect(isAsleep(stores)).toBe(expected);
  },
);

test.each([HOUR_MS, -HOUR_MS])(
  'a clock change of %i ms does not move the idle timeout',
  async changeMs => {
    const { stores } = await startWithTimeout();

    jest.setSystemTime(Date.now() + changeMs);
    await advanceTime(TIMEOUT_MS - 1);
    const wasAsleep = isAsleep(stores);
    await advanceTime(1);

    expect([wasAsleep, isAsleep(stores)]).toEqual([false, true]);
  },
);

test.each(TIMEOUT_BOUNDARY)(
  'on resume after a pause of %i ms the panel is asleep: %s',
  async (durationMs, expected) => {
    const { stores, device } = await startWithTimeout();

    pauseActivity(device, durationMs);

    expect(isAsleep(stores)).toBe(expected);
  },
);

test('sleep hides the keyboard', async () => {
  const { stores, device } = await startWithTimeout();
  device.keyboard.open();

  stores.standby.sleep();
  await advanceTime(0);

  expect(device.keyboard.isOpen()).toBe(false);
});
