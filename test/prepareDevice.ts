import { createFakeDevice, type FakeDevice } from '../dev/createFakeDevice';
import {
  seedScenario,
  seedStoredValues,
  type ScenarioName,
} from '../dev/scenarios';
import { STORED_DEFAULTS } from '../src/constants/storedDefaults';
import type { StoredValues } from '../src/types/model';
import type { Services } from '../src/types/services';

/** The saved page in every scenario but `fresh`. */
export const TEST_PAGE_URL = 'http://dashboard.test:8123/home';

/** Noon on a Tuesday, local time. */
export const TEST_START_TIME = new Date(2026, 2, 10, 12, 0);

export interface LaunchOptions {
  /** Default: `fresh`. */
  scenario?: ScenarioName;
  /** Stored on top of the scenario. */
  values?: Partial<StoredValues>;
  /** The wall clock at launch. Default: TEST_START_TIME. */
  now?: Date;
  /** Used in place of the fakes. A restart does not close or replace them. */
  services?: Partial<Services>;
  /** Runs after the scenario is stored and before the app starts. */
  setUpDevice?(device: FakeDevice): void | Promise<void>;
}

/** Drops every pending timer and restarts `performance.now()`, as a boot does. */
export function resetTimers(now: Date): void {
  // These three stay real, so that promises and real sockets make progress.
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Installs fake timers and returns a seeded device on which no app runs yet. */
export async function prepareDevice(
  options: LaunchOptions,
): Promise<FakeDevice> {
  resetTimers(options.now ?? TEST_START_TIME);
  const device = createFakeDevice();
  await seedScenario(device, options.scenario ?? 'fresh', {
    pageUrl: TEST_PAGE_URL,
    apiPort: STORED_DEFAULTS.apiPort,
  });
  if (options.values) {
    seedStoredValues(device, options.values);
  }
  await options.setUpDevice?.(device);
  return device;
}
