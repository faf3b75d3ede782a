import { NativeModules } from 'react-native';
import { createRandom } from './random';

// Like Hermes, this runtime has no `crypto` until the library defines it.
jest.mock('react-native-get-random-values', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  Object.assign(globalThis, { RN$Bridgeless: true });
  return jest.requireActual('react-native-get-random-values');
});

test('getBytes returns the bytes of the native generator', () => {
  NativeModules.RNGetRandomValues = { getRandomBase64: () => 'AQID' };

  expect([...createRandom().getBytes(3)]).toEqual([1, 2, 3]);
});
