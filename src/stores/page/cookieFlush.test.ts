import { advanceTime, startStores } from '../../../test/startStores';
import { completeLoad, getViewId } from '../../../test/stores/pageLoads';
import { HOUR_MS } from '../../constants/limits';
import type { Stores } from '../createStores';

async function startIdle() {
  const started = await startStores({ scenario: 'free' });
  completeLoad(started.stores);
  await advanceTime(10_000);
  started.device.siteData.flushCount = 0;
  return started;
}

describe.each<[string, (stores: Stores) => void]>([
  ['a touch', stores => stores.page.recordPageTouch()],
  [
    'a load',
    stores => {
      stores.page.reload();
      completeLoad(stores);
    },
  ],
  [
    'a navigation',
    stores =>
      stores.page.handleViewEvent(getViewId(stores, 'visibleView'), {
        type: 'committed',
        url: 'http://dashboard.test:8123/signed-in',
      }),
  ],
])('after %s', (_, causeEvent) => {
  test.each([
    [1999, 0],
    [2000, 1],
  ])('and %i ms, the flush count is %i', async (elapsedMs, flushCount) => {
    const { stores, device } = await startIdle();

    causeEvent(stores);
    await advanceTime(elapsedMs);

    expect(device.siteData.flushCount).toBe(flushCount);
  });
});

test('cookies are flushed as soon as the activity pauses', async () => {
  const { device } = await startIdle();

  device.lifecycle.pause();

  expect(device.siteData.flushCount).toBe(1);
});

test('an idle page causes no flush', async () => {
  const { device } = await startIdle();

  await advanceTime(HOUR_MS);

  expect(device.siteData.flushCount).toBe(0);
});
