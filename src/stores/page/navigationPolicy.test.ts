import { TEST_PAGE_URL } from '../../../test/prepareDevice';
import { advanceTime, startStores } from '../../../test/startStores';
import { completeLoad, getViewId } from '../../../test/stores/pageLoads';
import type { Stores } from '../createStores';

async function startLoading(navigationRestricted: boolean): Promise<Stores> {
  const { stores } = await startStores({
    scenario: 'free',
    values: { navigationRestricted },
  });
  return stores;
}

function isLinkAllowed(stores: Stores, url: string): boolean {
  const viewId = getViewId(stores, 'visibleView');
  return stores.navigationPolicy.shouldAllowNavigation(viewId, url);
}

test.each([
  ['https://other.test/', true],
  ['about:blank', true],
  ['intent://scan/#Intent;end', false],
  ['market://details?id=app', false],
  ['tel:5550100', false],
  ['mailto:anna@other.test', false],
  ['file:///sdcard/page.html', false],
])('by default, %s is allowed: %s', async (url, isAllowed) => {
  const stores = await startLoading(false);
  completeLoad(stores);

  expect(isLinkAllowed(stores, url)).toBe(isAllowed);
});

describe('with Stay on this site', () => {
  test.each([
    ['http://dashboard.test:8123/energy', true],
    ['https://DASHBOARD.test/', true],
    ['http://other.test/', false],
    ['http://shop.dashboard.test/', false],
    ['http://dashboard.test.other.test/', false],
    ['http://dashboard.test@other.test/', false],
  ])('%s is allowed: %s', async (url, isAllowed) => {
    const stores = await startLoading(true);
    completeLoad(stores);

    expect(isLinkAllowed(stores, url)).toBe(isAllowed);
  });

  test('the saved address may redirect to another host', async () => {
    const stores = await startLoading(true);

    const isAllowed = stores.navigationPolicy.shouldAllowNavigation(
      getViewId(stores, 'pendingView'),
      'https://www.dashboard.test/',
    );

    expect(isAllowed).toBe(true);
  });

  test.each(['https://www.dashboard.test/energy', TEST_PAGE_URL])(
    'after that redirect, %s is allowed',
    async url => {
      const stores = await startLoading(true);
      completeLoad(stores, { redirectUrl: 'https://www.dashboard.test/' });

      expect(isLinkAllowed(stores, url)).toBe(true);
    },
  );

  test('a temporary page may navigate on its own host', async () => {
    const stores = await startLoading(true);
    stores.page.showTemporaryPage('http://door.test/', 30);
    completeLoad(stores);

    expect(isLinkAllowed(stores, 'http://door.test/live')).toBe(true);
  });

  test.each([
    ['http://other.test/submit', 999, undefined],
    ['http://other.test/submit', 1000, TEST_PAGE_URL],
    ['http://dashboard.test/submit', 1000, undefined],
  ])(
    'a form posted to %s, %i ms later, loads %s',
    async (url, elapsedMs, loadingUrl) => {
      const stores = await startLoading(true);
      completeLoad(stores);

      stores.page.handleViewEvent(getViewId(stores, 'visibleView'), {
        type: 'committed',
        url,
      });
      await advanceTime(elapsedMs);

      expect(stores.page.getState().pendingView?.url).toBe(loadingUrl);
    },
  );
});

async function navigateTo(url: string): Promise<Stores> {
  const stores = await startLoading(false);
  completeLoad(stores);
  stores.page.handleViewEvent(getViewId(stores, 'visibleView'), {
    type: 'committed',
    url,
  });
  return stores;
}

test('an empty window is replaced by the saved page', async () => {
  const stores = await navigateTo('about:blank');

  await advanceTime(1000);

  expect(stores.page.getState().pendingView?.url).toBe(TEST_PAGE_URL);
});

test('switching Stay on this site on returns from another host', async () => {
  const stores = await navigateTo('https://other.test/');

  await stores.storage.save({ navigationRestricted: true });
  await advanceTime(1000);

  expect(stores.page.getState().pendingView?.url).toBe(TEST_PAGE_URL);
});
