import { nativeDeviceLock } from '../specs/NativeDeviceLock';
import { createDeviceLock } from './deviceLock';

jest.mock('../specs/NativeDeviceLock', () => ({
  nativeDeviceLock: {
    getLockState: jest.fn(),
    applyLockPolicies: jest.fn(),
    clearLockPolicies: jest.fn(),
    startLockTask: jest.fn(),
    stopLockTask: jest.fn(),
    clearDeviceOwner: jest.fn(),
  },
}));

const UNLOCKED = 0;
const LOCKED = 1;
const PINNED = 2;
const COMMAND_NAMES = [
  'applyLockPolicies',
  'clearLockPolicies',
  'startLockTask',
  'stopLockTask',
  'clearDeviceOwner',
] as const;

const nativeModule = jest.mocked(nativeDeviceLock);
const deviceLock = createDeviceLock();
let commands: string[];

function setLockState(
  lockTaskModeState: number,
  { isDeviceOwner = true } = {},
) {
  nativeModule.getLockState.mockResolvedValue({
    isDeviceOwner,
    lockTaskModeState,
  });
}

beforeEach(() => {
  commands = [];
  for (const commandName of COMMAND_NAMES) {
    nativeModule[commandName].mockImplementation(async () => {
      commands.push(commandName);
    });
  }
});

test.each([
  [UNLOCKED, 'none'],
  [LOCKED, 'deviceOwner'],
  [PINNED, 'pinning'],
])('lock task state %i is the mode %s', async (state, activeMode) => {
  setLockState(state);

  expect(await deviceLock.getStatus()).toEqual({
    isDeviceOwner: true,
    activeMode,
  });
});

test('the device owner lock allowlists the app before it starts', async () => {
  setLockState(UNLOCKED);

  await deviceLock.startLock('deviceOwner');

  expect(commands).toEqual(['applyLockPolicies', 'startLockTask']);
});

test('the device owner lock ends pinning first', async () => {
  setLockState(PINNED);

  await deviceLock.startLock('deviceOwner');

  expect(commands).toEqual([
    'stopLockTask',
    'applyLockPolicies',
    'startLockTask',
  ]);
});

test('pinning as device owner clears the allowlist first', async () => {
  setLockState(LOCKED);

  await deviceLock.startLock('pinning');

  expect(commands).toEqual([
    'stopLockTask',
    'clearLockPolicies',
    'startLockTask',
  ]);
});

test('pinning is not requested again while pinned', async () => {
  setLockState(PINNED);

  await deviceLock.startLock('pinning');

  expect(commands).toEqual([]);
});

test('startLock rejects when startLockTask does', async () => {
  setLockState(UNLOCKED);
  nativeModule.startLockTask.mockRejectedValue(new Error('no window focus'));

  await expect(deviceLock.startLock('pinning')).rejects.toThrow(
    'no window focus',
  );
});

test('stopLock unlocks the task before it clears the allowlist', async () => {
  setLockState(LOCKED);

  await deviceLock.stopLock();

  expect(commands).toEqual(['stopLockTask', 'clearLockPolicies']);
});

test('stopLock changes no policy without the device owner role', async () => {
  setLockState(PINNED, { isDeviceOwner: false });

  await deviceLock.stopLock();

  expect(commands).toEqual(['stopLockTask']);
});

test('removeDeviceOwner ends the lock and its policies first', async () => {
  setLockState(LOCKED);

  await deviceLock.removeDeviceOwner();

  expect(commands).toEqual([
    'stopLockTask',
    'clearLockPolicies',
    'clearDeviceOwner',
  ]);
});
