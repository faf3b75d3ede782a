import { TEST_PAGE_URL } from '../../../test/prepareDevice';
import { advanceTime, startStores } from '../../../test/startStores';
import {
  completeLoad,
  failLoad,
  getViewId,
} from '../../../test/stores/pageLoads';
import type { Stores } from '../createStores';
import { getPanelState } from '../getPanelState';

const DOOR_URL = 'http://door.test/';
const CALENDAR_URL = 'http://calendar.test/';

function startLoading() {
  return startStores({ scenario: 'free' });
}

function getLoadingUrl({ page }: Stores): string | undefined {
  return page.getState().pendingView?.url;
}

test.each<[string, (stores: Stores) => void]>([
  ['loading', () => {}],
  ['showing', stores => completeLoad(stores)],
  ['offline', stores => failLoad(stores)],
  [
    'standby',
    stores => {
      failLoad(stores);
      stores.standby.sleep();
    },
  ],
])('panelState can be %s', async (panelState, enterState) => {
  const { stores } = await startLoading();

  enterState(stores);

  expect(getPanelState(stores)).toBe(panelState);
});

describe('the network', () => {
  test('returning restarts a load that hangs', async () => {
    const { stores, device } = await startLoading();
    const viewId = getViewId(stores, 'pendingView');

    device.network.setConnected(false);
    device.network.setConnected(true);

    expect(getViewId(stores, 'pendingView')).not.toBe(viewId);
  });

  test('changing without a disconnection retries at once', async () => {
    const { stores, device } = await startLoading();
    failLoad(stores);

    device.network.setLanAddress('192.0.2.99');

    expect(getLoadingUrl(stores)).toBe(TEST_PAGE_URL);
  });

  test('being reported as down does not stop the retries', async () => {
    const { stores, device } = await startLoading();
    device.network.setConnected(false);
    failLoad(stores);

    await advanceTime(5000);

    expect(getLoadingUrl(stores)).toBe(TEST_PAGE_URL);
  });
});

test("a new address does not inherit the old one's failure", async () => {
  const { stores } = await startLoading();
  failLoad(stores);

  await stores.page.saveUrl(CALENDAR_URL);

  expect(getPanelState(stores)).toBe('loading');
});

describe('a temporary page of 30 s', () => {
  async function startWithTemporaryPage() {
    const { stores } = await startLoading();
    stores.page.showTemporaryPage(DOOR_URL, 30);
    completeLoad(stores);
    return stores;
  }

  test('is not saved', async () => {
    const stores = await startWithTemporaryPage();

    expect(stores.storage.getValues().pageUrl).toBe(TEST_PAGE_URL);
  });

  test('is what a reload loads', async () => {
    const stores = await startWithTemporaryPage();

    stores.page.reload();

    expect(getLoadingUrl(stores)).toBe(DOOR_URL);
  });

  test.each([
    [29_999, undefined],
    [30_000, TEST_PAGE_URL],
  ])('when requested again, after %i ms loads %s', async (elapsedMs, url) => {
    const stores = await startWithTemporaryPage();
    await advanceTime(20_000);
    stores.page.showTemporaryPage(DOOR_URL, 30);
    completeLoad(stores);

    await advanceTime(elapsedMs);

    expect(getLoadingUrl(stores)).toBe(url);
  });

  test('ends on time although it is unreachable', async () => {
    const stores = await startWithTemporaryPage();
    stores.page.reload();
    failLoad(stores);

    await advanceTime(30_000);

    expect(getLoadingUrl(stores)).toBe(TEST_PAGE_URL);
  });

  test.each([TEST_PAGE_URL, CALENDAR_URL])('ends on saving %s', async url => {
    const stores = await startWithTemporaryPage();

    await stores.page.saveUrl(url);

    expect(getLoadingUrl(stores)).toBe(url);
  });

  test('leaves the screen although the saved page is unreachable', async () => {
    const stores = await startWithTemporaryPage();
    await advanceTime(30_000);

    failLoad(stores);

    expect(stores.page.getState().visibleView?.url).not.toBe(DOOR_URL);
  });
});

test('a reload during runWithoutViews mounts no view', async () => {
  const { stores } = await startLoading();
  stores.page.runWithoutViews(() => new Promise(() => {}));

  stores.page.reload();

  expect(getLoadingUrl(stores)).toBeUndefined();
});
