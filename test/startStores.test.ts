import { TEST_PIN } from '../dev/credentials';
import { TEST_START_TIME } from './prepareDevice';
import { startStores } from './startStores';

test.each([
  ['fresh', 'free'],
  ['free', 'free'],
  ['trial', 'trial'],
  ['trial-expired', 'trialExpired'],
  ['owned', 'owned'],
  ['owned-with-pin', 'owned'],
] as const)('scenario %s launches as %s', async (scenario, expectedState) => {
  const { stores } = await startStores({ scenario });

  expect(stores.storage.getValues().entitlementState).toBe(expectedState);
});

test('the app accepts the PIN that the scenario stores', async () => {
  const { stores } = await startStores({ scenario: 'owned-with-pin' });

  expect(await stores.pin.verifyPin(TEST_PIN)).toBe('correct');
});

test('advanceTime moves the monotonic clock', async () => {
  const { advanceTime } = await startStores();

  await advanceTime(5000);

  expect(performance.now()).toBe(5000);
});

test('a change of the wall clock does not move the monotonic clock', async () => {
  await startStores();

  jest.setSystemTime(Date.now() + 5000);

  expect(performance.now()).toBe(0);
});

test('the wall clock goes on across a restart', async () => {
  const { advanceTime, restart } = await startStores();
  await advanceTime(5000);

  await restart(2000);

  expect(Date.now()).toBe(TEST_START_TIME.getTime() + 7000);
});
