import type { SecureRandom } from '../src/types/services';

// The Lehmer generator. Its products stay below 2 ** 53, so they are exact.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Repeatable bytes for a positive integer `seed`. They are not secure. */
export function createFakeRandom(seed = 1): SecureRandom {
  let state = seed;

  function getNextByte(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % 256;
  }

  return {
    getBytes: byteCount => Uint8Array.from({ length: byteCount }, getNextByte),
  };
}
