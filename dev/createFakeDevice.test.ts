import { createFakeDevice } from './createFakeDevice';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('restart', () => {
  test('keeps stored entries', async () => {
    const device = createFakeDevice();
    await device.services.keyValueStorage.setMany({ key: 'value' });

    const { keyValueStorage } = device.restart();

    expect(await keyValueStorage.getMany(['key'])).toEqual({ key: 'value' });
  });

  test('drops a held write', async () => {
    const device = createFakeDevice();
    device.keyValueStorage.holdWrites();
    device.services.keyValueStorage.setMany({ key: 'value' });

    device.restart();
    await jest.runAllTimersAsync();

    expect(device.keyValueStorage.entries).toEqual({});
  });

  test('leaves a call of the old process pending', async () => {
    const device = createFakeDevice();
    const oldServices = device.services;
    const onSettled = jest.fn();
    device.restart();

    oldServices.billing.buy().then(onSettled, onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });

  test('drops the listeners of the old process', () => {
    const device = createFakeDevice();
    device.services.lifecycle.subscribe(jest.fn());

    device.restart();

    expect(device.getSubscriptionCount()).toBe(0);
  });

  test('ends pinning', async () => {
    const device = createFakeDevice();
    await device.services.deviceLock.startLock('pinning');

    device.restart();

    expect(device.deviceLock.activeMode).toBe('none');
  });
});

test('a slow write is applied before a later fast one', async () => {
  const { keyValueStorage, services } = createFakeDevice();
  keyValueStorage.writeDelayMs = 100;
  services.keyValueStorage.setMany({ key: 'first' });
  await jest.advanceTimersByTimeAsync(1);

  keyValueStorage.writeDelayMs = 0;
  services.keyValueStorage.setMany({ key: 'second' });
  await jest.runAllTimersAsync();

  expect(keyValueStorage.entries).toEqual({ key: 'second' });
});

test('a lock blocks the store', async () => {
  const { services } = createFakeDevice();
  await services.deviceLock.startLock('pinning');

  await expect(services.billing.buy()).rejects.toThrow('did not open');
});

test('a lock cannot start while the app is paused', async () => {
  const { lifecycle, services } = createFakeDevice();
  lifecycle.pause();

  await expect(services.deviceLock.startLock('pinning')).rejects.toThrow(
    'resumed',
  );
});
