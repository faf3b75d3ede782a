import { render } from '@testing-library/react-native';
import { PresenceCamera } from './PresenceCamera';

const mockLoadLibrary = jest.fn();
jest.mock('react-native-vision-camera', () => mockLoadLibrary());

const loadError = new Error('The native module is missing');
const appErrorHandler = jest.fn();

function renderCamera() {
  const onError = jest.fn();
  render(<PresenceCamera onFrame={jest.fn()} onError={onError} />);
  return onError;
}

/** Metro reports a module's error as fatal, and `require` returns undefined. */
function failLikeMetro() {
  jest.doMock('./openCameraSession', () =>
    ErrorUtils.getGlobalHandler()(loadError, true),
  );
}

beforeEach(() => {
  jest.resetModules();
  jest.resetAllMocks();
  jest.dontMock('./openCameraSession');
  ErrorUtils.setGlobalHandler(appErrorHandler);
});

test('importing the component does not load vision-camera', () => {
  require('./PresenceCamera');

  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test('an error that loading throws goes to onError', () => {
  mockLoadLibrary.mockImplementation(() => {
    throw loadError;
  });

  expect(renderCamera().mock.calls).toEqual([[loadError]]);
});

test('an error that Metro reports as fatal goes to onError instead', () => {
  failLikeMetro();

  expect(renderCamera().mock.calls).toEqual([[loadError]]);
  expect(appErrorHandler).not.toHaveBeenCalled();
});

test('the global error handler is restored after a failed load', () => {
  failLikeMetro();

  renderCamera();

  expect(ErrorUtils.getGlobalHandler()).toBe(appErrorHandler);
});
