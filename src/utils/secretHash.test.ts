import { createFakeRandom } from '../../dev/random.fake';
import { hashSecret, verifySecret } from './secretHash';

test.each([
  ['1234', true],
  ['1235', false],
  ['12340', false],
  ['', false],
])(
  'verifying %p against the hash of 1234 gives %p',
  async (secret, isMatch) => {
    const hash = await hashSecret('1234', createFakeRandom());

    expect(await verifySecret(secret, hash)).toBe(isMatch);
  },
);

test('each hash of one secret has its own salt', async () => {
  const random = createFakeRandom();

  expect(await hashSecret('1234', random)).not.toBe(
    await hashSecret('1234', random),
  );
});

test('verifies PBKDF2-HMAC-SHA256 with the stored iteration count', async () => {
  // From Node's pbkdf2Sync('password', 'salt', 2, 32, 'sha256').
  const hash =
    '2:73616c74:ae4d0c95af6b46d32d0adff928f06dd02a303f8ef3c251dfd6e2d85a95474c43';

  expect(await verifySecret('password', hash)).toBe(true);
});

test.each([
  ['empty', ''],
  ['without a key', '2000:73616c74'],
  ['with a truncated key', '2000:73616c74:ae4d'],
  ['without an iteration count', `:73616c74:${'0'.repeat(64)}`],
])('rejects a hash that is %s', async (_description, hash) => {
  await expect(verifySecret('1234', hash)).rejects.toThrow();
});
