import { DeviceEventEmitter } from 'react-native';
import { nativeKeyboard } from '../specs/NativeKeyboard';
import { createKeyboard } from './keyboard';

jest.mock('../specs/NativeKeyboard', () => ({
  nativeKeyboard: { hideKeyboard: jest.fn() },
}));

test.each([
  ['keyboardDidShow', true],
  ['keyboardDidHide', false],
])('%s is reported as %s without a focused TextInput', (eventName, isOpen) => {
  const listener = jest.fn();
  createKeyboard().subscribe(listener);

  DeviceEventEmitter.emit(eventName, {});

  expect(listener.mock.calls).toEqual([[isOpen]]);
});

test('nothing is reported after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createKeyboard().subscribe(listener);

  unsubscribe();
  DeviceEventEmitter.emit('keyboardDidShow', {});
  DeviceEventEmitter.emit('keyboardDidHide', {});

  expect(listener).not.toHaveBeenCalled();
});

test('hide closes a keyboard that no TextInput owns', () => {
  createKeyboard().hide();

  expect(nativeKeyboard.hideKeyboard).toHaveBeenCalledTimes(1);
});
