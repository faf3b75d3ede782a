import type { SecureRandom } from '../types/services';

export function generateRandomString(
  random: SecureRandom,
  alphabet: string,
  length: number,
): string {
  // Bytes from this limit up would favor the alphabet's first characters.
  const byteLimit = 256 - (256 % alphabet.length);
  let text = '';
  while (text.length < length) {
    for (const byte of random.getBytes(length - text.length)) {
      if (byte < byteLimit) {
        text += alphabet[byte % alphabet.length];
      }
    }
  }
  return text;
}
