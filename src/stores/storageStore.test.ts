import { muteConsole } from '../../test/muteConsole';
import { advanceTime, startStores } from '../../test/startStores';

muteConsole('warn');

describe('save', () => {
  test('survives a restart', async () => {
    const { stores, restart } = await startStores();
    await stores.storage.save({ brightness: 30 });

    const { storage } = await restart();

    expect(storage.getValues().brightness).toBe(30);
  });

  test('does not apply a change before it is stored', async () => {
    const { stores, device } = await startStores();
    device.keyValueStorage.holdWrites();

    stores.storage.save({ brightness: 30 });
    await advanceTime(0);

    expect(stores.storage.getValues().brightness).toBe(80);
  });

  test('keeps both of two overlapping changes', async () => {
    const { storage } = (await startStores()).stores;

    await Promise.all([
      storage.save({ brightness: 30 }),
      storage.save({ standbyMinutes: 5 }),
    ]);

    expect(storage.getValues()).toMatchObject({
      brightness: 30,
      standbyMinutes: 5,
    });
  });

  test('rejects and changes nothing when the write fails', async () => {
    const { stores, device } = await startStores();
    device.keyValueStorage.isWriteFailing = true;

    await expect(stores.storage.save({ brightness: 30 })).rejects.toThrow();

    expect(stores.storage.getValues().brightness).toBe(80);
  });
});

describe('applyAndSave', () => {
  async function applyOnFullDisk() {
    const started = await startStores();
    started.device.keyValueStorage.isWriteFailing = true;
    await started.stores.storage.applyAndSave({ pinFailureCount: 3 });
    return started;
  }

  test('applies a change whose write fails', async () => {
    const { stores } = await applyOnFullDisk();

    expect(stores.storage.getValues().pinFailureCount).toBe(3);
  });

  test.each([
    [4999, undefined],
    [5000, '3'],
  ])('%i ms after a failed write the entry is %s', async (elapsedMs, entry) => {
    const { keyValueStorage } = (await applyOnFullDisk()).device;
    keyValueStorage.isWriteFailing = false;

    await advanceTime(elapsedMs);

    expect(keyValueStorage.entries.pinFailureCount).toBe(entry);
  });

  test('does not overwrite a later save when it retries', async () => {
    const { stores, device } = await applyOnFullDisk();
    device.keyValueStorage.isWriteFailing = false;
    await stores.storage.save({ pinFailureCount: 0 });

    await advanceTime(5000);

    expect(device.keyValueStorage.entries.pinFailureCount).toBe('0');
  });

  test('is not overwritten by an earlier save that is still queued', async () => {
    const { storage } = (await startStores()).stores;

    await Promise.all([
      storage.save({ apiEnabled: true }),
      storage.applyAndSave({ apiEnabled: false }),
    ]);

    expect(storage.getValues().apiEnabled).toBe(false);
  });
});

describe('while reads fail', () => {
  function startUnreadable() {
    return startStores({
      scenario: 'owned',
      values: { brightness: 30 },
      setUpDevice: ({ keyValueStorage }) => {
        keyValueStorage.isReadFailing = true;
      },
    });
  }

  test.each([
    [4999, 'unreadable'],
    [5000, 'loaded'],
  ])(
    '%i ms after the last failure storage is %s',
    async (elapsedMs, status) => {
      const { stores, device } = await startUnreadable();
      device.keyValueStorage.isReadFailing = false;

      await advanceTime(elapsedMs);

      expect(stores.storage.getState().status).toBe(status);
    },
  );

  test('the app writes nothing', async () => {
    const { device } = await startUnreadable();

    await advanceTime(120_000);

    expect(device.keyValueStorage.writeCount).toBe(0);
  });

  test('a save is rejected', async () => {
    const { stores } = await startUnreadable();

    await expect(stores.storage.save({ brightness: 99 })).rejects.toThrow();
  });
});
