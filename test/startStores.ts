import type { FakeDevice } from '../dev/createFakeDevice';
import { createStores, type Stores } from '../src/stores/createStores';
import {
  prepareDevice,
  resetTimers,
  type LaunchOptions,
} from './prepareDevice';

export interface StartedStores {
  device: FakeDevice;
  /** The stores of the current process. `restart` replaces them. */
  stores: Stores;
  /** Reboots the device, `downtimeMs` later on the wall clock. */
  restart(downtimeMs?: number): Promise<Stores>;
  advanceTime(durationMs: number): Promise<void>;
}

/** Runs the timers that become due, and the promises between them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Starts the real stores on a fake device, under fake timers, without React.
 * No page view or camera is mounted. Resolves after launch, with no time passed.
 */
export async function startStores(
  options: LaunchOptions = {},
): Promise<StartedStores> {
  const device = await prepareDevice(options);

  async function launchStores(): Promise<Stores> {
    const stores = createStores({ ...device.services, ...options.services });
    await advanceTime(0);
    return stores;
  }

  const started: StartedStores = {
    device,
    stores: await launchStores(),
    advanceTime,
    async restart(downtimeMs = 0) {
      device.restart();
      resetTimers(new Date(Date.now() + downtimeMs));
      started.stores = await launchStores();
      return started.stores;
    },
  };
  return started;
}
