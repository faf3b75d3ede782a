import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { SecureRandom } from '../types/services';

/** Low, for JavaScript on a tablet: the Keystore and the lockout protect a PIN. */
const ITERATION_COUNT = 2000;
const SALT_BYTE_COUNT = 16;
const HASH_PATTERN = /^(\d+):([0-9a-f]+):[0-9a-f]{64}$/;

/** Returns `iterationCount:saltHex:keyHex`, from PBKDF2-HMAC-SHA256. */
async function deriveHash(
  secret: string,
  salt: Uint8Array,
  iterationCount: number,
): Promise<string> {
  const key = await pbkdf2Async(sha256, secret, salt, { c: iterationCount });
  return `${iterationCount}:${bytesToHex(salt)}:${bytesToHex(key)}`;
}

export function hashSecret(
  secret: string,
  random: SecureRandom,
): Promise<string> {
  return deriveHash(secret, random.getBytes(SALT_BYTE_COUNT), ITERATION_COUNT);
}

/** Rejects when `hash` is malformed. */
export async function verifySecret(
  secret: string,
  hash: string,
): Promise<boolean> {
  const match = HASH_PATTERN.exec(hash);
  if (match === null) {
    throw new Error('hash must have the form iterationCount:saltHex:keyHex');
  }
  const [, iterationCount, saltHex] = match;
  const salt = hexToBytes(saltHex);
  return (await deriveHash(secret, salt, Number(iterationCount))) === hash;
}
