import type { SecureRandom } from '../types/services';
import { generateRandomString } from './generateRandomString';

const DIGITS = '0123456789';

function createByteSequence(bytes: number[]): SecureRandom {
  const remainingBytes = [...bytes];
  return {
    getBytes: byteCount => Uint8Array.from(remainingBytes.splice(0, byteCount)),
  };
}

test('maps each byte to a character, up to the length', () => {
  const random = createByteSequence([0, 9, 10, 249, 5]);

  expect(generateRandomString(random, DIGITS, 4)).toBe('0909');
});

test('replaces the bytes that would favor the first characters', () => {
  const random = createByteSequence([250, 1, 255, 2, 3]);

  expect(generateRandomString(random, DIGITS, 3)).toBe('123');
});

test('uses every byte when the alphabet size divides 256', () => {
  const random = createByteSequence([254, 255]);

  expect(generateRandomString(random, 'ab', 2)).toBe('ab');
});
