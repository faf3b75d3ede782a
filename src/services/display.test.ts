import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createFakeLifecycle } from '../../dev/lifecycle.fake';
import { createFakeProcess } from '../../dev/process.fake';
import { nativeBrightness } from '../specs/NativeBrightness';
import { createDisplay } from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
}));
jest.mock('../specs/NativeBrightness', () => ({
  nativeBrightness: { setWindowBrightness: jest.fn() },
}));

const { setWindowBrightness } = jest.mocked(nativeBrightness);

function createSubject() {
  const lifecycle = createFakeLifecycle();
  const display = createDisplay(lifecycle.createService(createFakeProcess()));
  return { display, lifecycle };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [0, 0.01],
  [50, 0.2255],
  [100, 1],
])('level %i is a window brightness of %d', (level, expectedBrightness) => {
  createSubject().display.setBrightness(level);

  expect(setWindowBrightness.mock.calls[0][0]).toBeCloseTo(
    expectedBrightness,
    4,
  );
});

test('a resume applies the brightness again', () => {
  const { display, lifecycle } = createSubject();
  display.setBrightness(100);

  lifecycle.pause();
  lifecycle.resume();

  expect(setWindowBrightness.mock.calls).toEqual([[1], [1]]);
});

test('a resume sets no brightness before the first level', () => {
  const { lifecycle } = createSubject();

  lifecycle.pause();
  lifecycle.resume();

  expect(setWindowBrightness).not.toHaveBeenCalled();
});

test('a resume repeats a keepScreenOn call that was made while paused', () => {
  const { display, lifecycle } = createSubject();
  lifecycle.pause();
  display.keepScreenOn();

  lifecycle.resume();

  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});
