import { pbkdf2Sync } from 'node:crypto';
import fc from 'fast-check';
import { TEST_PIN, TEST_RECOVERY_CODE } from '../../../dev/credentials';
import { muteConsole } from '../../../test/muteConsole';
import {
  advanceTime,
  startStores,
  type StartedStores,
} from '../../../test/startStores';
import { submitDigits } from '../../../test/stores/submitDigits';
import { HOUR_MS, SECOND_MS } from '../../constants/limits';

const PROPERTY_OPTIONS = { seed: 20_260_310, numRuns: 300 };
const PROPERTY_TIMEOUT_MS = 120 * SECOND_MS;
const SLOW_KEYSTORE_MS = 100;
const STORAGE_RETRY_MS = 5 * SECOND_MS;
const CLOCK_SHIFTS_MS = [-1000 * HOUR_MS, -30_000, 0, 30_000, 1000 * HOUR_MS];

type Operation = (app: StartedStores) => unknown;

/** Lists one operation for each value, under a name for counterexamples. */
function createOperations<Value>(
  name: string,
  values: Value[],
  run: (app: StartedStores, value: Value) => unknown,
): Record<string, Operation> {
  return Object.fromEntries(
    values.map(value => [
      `${name} ${value}`,
      (app: StartedStores) => run(app, value),
    ]),
  );
}

function holdCorner({ stores: { screen, pinPrompt } }: StartedStores): void {
  // The hotspot exists once storage is read, and a sheet covers it.
  if (screen.getState().baseScreen === 'Panel' && !pinPrompt.getState().step) {
    screen.openSettings();
  }
}

function enterDigits(app: StartedStores, digits: string): void {
  holdCorner(app);
  [...digits].forEach(digit => app.stores.pinPrompt.appendDigit(digit));
  app.stores.pinPrompt.submit();
}

const TAPS: Record<string, Operation> = {
  holdCorner,
  ...createOperations(
    'enter',
    ['0000', '1235', '12340', '123456789013'],
    enterDigits,
  ),
  doubleTapConfirm(app) {
    enterDigits(app, '4321');
    app.stores.pinPrompt.submit();
  },
  tapDigit: ({ stores }) => stores.pinPrompt.appendDigit('0'),
  tapDelete: ({ stores }) => stores.pinPrompt.deleteDigit(),
  tapForgotPin: ({ stores }) => stores.pinPrompt.startRecovery(),
  tapCancel: ({ stores }) => stores.pinPrompt.cancel(),
  pressBack: ({ stores }) => stores.screen.closeTopOverlay(),
  // The installer's two visits must leave nothing that a passer-by can use.
  cancelCorrectPinAndHoldCorner(app) {
    enterDigits(app, TEST_PIN);
    app.stores.pinPrompt.cancel();
    holdCorner(app);
  },
  async enterCorrectPinAndClose(app) {
    enterDigits(app, TEST_PIN);
    await advanceTime(0);
    app.stores.screen.closeOverlays();
  },
};

const EVENTS: Record<string, Operation> = {
  ...createOperations('restart', CLOCK_SHIFTS_MS, (app, downtimeMs) =>
    app.restart(downtimeMs),
  ),
  ...createOperations('shiftClock', CLOCK_SHIFTS_MS, (_app, shiftMs) =>
    jest.setSystemTime(Date.now() + shiftMs),
  ),
  ...createOperations('wait', [SLOW_KEYSTORE_MS, 11_000, 61_000], (_app, ms) =>
    advanceTime(ms),
  ),
  pauseAndResume({ device }) {
    device.lifecycle.pause();
    device.lifecycle.resume();
  },
};

const FAULTS: Record<string, Operation> = {
  loseKeys: ({ device }) => device.secretStorage.loseKeys(),
  deletePinHash: ({ device }) => delete device.secretStorage.secrets.pinHash,
  holdWrites: ({ device }) => device.keyValueStorage.holdWrites(),
  releaseWrites: ({ device }) => device.keyValueStorage.releaseWrites(),
  ...createOperations(
    'delayKeystore',
    [0, SLOW_KEYSTORE_MS, HOUR_MS],
    ({ device }, delayMs) => Object.assign(device.secretStorage, { delayMs }),
  ),
  ...createOperations('failReads', [true, false], ({ device }, isReadFailing) =>
    Object.assign(device.keyValueStorage, { isReadFailing }),
  ),
  ...createOperations(
    'failWrites',
    [true, false],
    ({ device }, isWriteFailing) =>
      Object.assign(device.keyValueStorage, { isWriteFailing }),
  ),
  failBilling: ({ device }) =>
    Object.assign(device.billing, { isFailing: true }),
};

const OPERATIONS = { ...TAPS, ...EVENTS, ...FAULTS };

const failureCounts = fc.integer({ min: 0, max: 5 });
const sequences = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(TAPS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) },
  ),
  { maxLength: 30, size: 'max' },
);

/** One iteration, to keep thousands of attempts fast. */
function createFastHash(secret: string): string {
  const key = pbkdf2Sync(secret, Uint8Array.of(0), 1, 32, 'sha256');
  return `1:00:${key.toString('hex')}`;
}

function startWithPin(pinFailureCount: number): Promise<StartedStores> {
  const recoveryCodeHash = createFastHash(TEST_RECOVERY_CODE);
  return startStores({
    scenario: 'owned',
    values: { pinFailureCount, recoveryCodeHash },
    setUpDevice({ secretStorage }) {
      secretStorage.secrets.pinHash = createFastHash(TEST_PIN);
    },
  });
}

async function runOperation(app: StartedStores, name: string): Promise<void> {
  await OPERATIONS[name](app);
  await advanceTime(0);
}

/** Ends once storage answers and the last attempt has its result. */
async function runSequence(pinFailureCount: number, names: string[]) {
  const app = await startWithPin(pinFailureCount);
  for (const name of [...names, 'releaseWrites', 'failReads false']) {
    await runOperation(app, name);
  }
  const isLoaded = app.stores.storage.getState().status === 'loaded';
  await advanceTime(isLoaded ? SLOW_KEYSTORE_MS : STORAGE_RETRY_MS);
  return app;
}

async function waitAndOpenPrompt(app: StartedStores): Promise<void> {
  app.stores.pinPrompt.cancel();
  await advanceTime(60 * SECOND_MS);
  holdCorner(app);
}

function assertProperty(
  predicate: (pinFailureCount: number, names: string[]) => Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(failureCounts, sequences, predicate);
  return fc.assert(property, PROPERTY_OPTIONS);
}

jest.setTimeout(PROPERTY_TIMEOUT_MS);

muteConsole('warn');

test('no sequence opens Settings without the PIN or the recovery code', () =>
  assertProperty(async (pinFailureCount, names) => {
    const app = await startWithPin(pinFailureCount);

    for (const name of names) {
      await runOperation(app, name);

      expect(app.stores.screen.getState().isSettingsOpen).toBe(false);
    }
  }));

test('60 s after any sequence, the PIN opens Settings if the Keystore works', () =>
  assertProperty(async (pinFailureCount, names) => {
    const app = await runSequence(pinFailureCount, names);
    Object.assign(app.device.secretStorage, {
      secrets: { pinHash: createFastHash(TEST_PIN) },
      unreadableNames: [],
      delayMs: 0,
    });
    await waitAndOpenPrompt(app);

    await submitDigits(app.stores, TEST_PIN);

    expect(app.stores.screen.getState().isSettingsOpen).toBe(true);
  }));

test('60 s after any sequence, the recovery code opens Settings', () =>
  assertProperty(async (pinFailureCount, names) => {
    const app = await runSequence(pinFailureCount, names);
    await waitAndOpenPrompt(app);
    app.stores.pinPrompt.startRecovery();

    await submitDigits(app.stores, TEST_RECOVERY_CODE);

    expect(app.stores.screen.getState().isSettingsOpen).toBe(true);
  }));
