import 'react-native-get-random-values';
import type { SecureRandom } from '../types/services';

/** Hermes has no `crypto`. The import above defines it over SecureRandom. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export function createRandom(): SecureRandom {
  return {
    getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
