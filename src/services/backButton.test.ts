import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createBackButton } from './backButton';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.clearAllMocks();
  unsubscribe = createBackButton().subscribe(listener);
});

afterEach(() => unsubscribe());

test('Back calls the listener', () => {
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('Back does not reach the activity while a listener is subscribed', () => {
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(exitApp).not.toHaveBeenCalled();
});

test('Back reaches the activity after unsubscribing', () => {
  unsubscribe();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(exitApp).toHaveBeenCalledTimes(1);
});
