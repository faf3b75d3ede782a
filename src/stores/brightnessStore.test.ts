import { advanceTime, startStores } from '../../test/startStores';

test('the stored level is applied at launch', async () => {
  const { device } = await startStores({ values: { brightness: 35 } });

  expect(device.display.brightness).toBe(35);
});

test.each([
  [100, 50],
  [80, 40],
  [1, 1],
  [0, 0],
])('standby dims level %i to %i', async (brightness, standbyLevel) => {
  const { stores, device } = await startStores({ values: { brightness } });

  stores.standby.sleep();

  expect(device.display.brightness).toBe(standbyLevel);
});

test('waking restores the level', async () => {
  const { stores, device } = await startStores();
  stores.standby.sleep();

  stores.standby.wake();

  expect(device.display.brightness).toBe(80);
});

test('a level saved during standby is applied halved', async () => {
  const { stores, device } = await startStores();
  stores.standby.sleep();

  await stores.brightness.saveLevel(30);

  expect(device.display.brightness).toBe(15);
});

describe('with the schedule starting at 22:30', () => {
  async function startAsleepAt(time: string) {
    const started = await startStores({
      scenario: 'free',
      values: { scheduleEnabled: true },
      now: new Date(`2026-03-10T${time}`),
    });
    started.stores.standby.sleep();
    return started;
  }

  test.each([
    [59_999, 40],
    [60_000, 0],
  ])('%i ms after 22:29 standby uses level %i', async (elapsedMs, level) => {
    const { device } = await startAsleepAt('22:29');

    await advanceTime(elapsedMs);

    expect(device.display.brightness).toBe(level);
  });

  test('a wake at 23:00 uses the full level', async () => {
    const { stores, device } = await startAsleepAt('23:00');

    stores.standby.wake();

    expect(device.display.brightness).toBe(80);
  });
});

test('closing Settings during a drag restores the stored level', async () => {
  const { stores, device } = await startStores({ scenario: 'free' });
  await stores.screen.openSettings();
  stores.brightness.previewLevel(10);

  stores.screen.closeOverlays();

  expect(device.display.brightness).toBe(80);
});
