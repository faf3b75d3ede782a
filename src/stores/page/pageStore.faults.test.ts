import { TEST_PAGE_URL } from '../../../test/prepareDevice';
import { advanceTime, startStores } from '../../../test/startStores';
import type { Settings } from '../../types/model';
import type { PageViewEvent } from '../../types/page';

const OTHER_HOST_URL = 'https://elsewhere.test/login';
const FAILED: PageViewEvent = { type: 'failed', cause: 'refused' };

/** Starts with the first load pending. */
async function startPage() {
  const { device, stores } = await startStores({ scenario: 'owned' });
  const { page, navigationPolicy } = stores;

  function getNewestViewId(): number {
    const { pendingView, visibleView } = page.getState();
    const view = pendingView ?? visibleView;
    if (!view) {
      throw new Error('The page store has no view');
    }
    return view.id;
  }

  function emitEvent(event: PageViewEvent): void {
    page.handleViewEvent(getNewestViewId(), event);
  }

  return {
    ...device,
    stores,
    page,
    emitEvent,
    getNewestViewId,
    requestNavigation: (url: string) =>
      navigationPolicy.shouldAllowNavigation(getNewestViewId(), url),
    finishLoad() {
      emitEvent({ type: 'committed', url: TEST_PAGE_URL });
      emitEvent({ type: 'loaded', httpErrorStatus: null });
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('a network change', () => {
  test('a new LAN address replaces a retry that hangs', async () => {
    const { page, network, emitEvent, getNewestViewId } = await startPage();
    emitEvent(FAILED);
    await advanceTime(5000);
    const hungViewId = getNewestViewId();

    network.setLanAddress('192.0.2.77');

    expect(page.getState().pendingView?.id).toBe(hungViewId + 1);
  });

  test('a reconnection with an address starts one load', async () => {
    const { page, network, emitEvent } = await startPage();
    network.setConnected(false);
    emitEvent(FAILED);

    network.setConnected(true);

    expect(page.getState().pendingView?.id).toBe(2);
  });
});

describe('resuming the activity', () => {
  test('retries at once a load that the pause made time out', async () => {
    const { page, lifecycle } = await startPage();
    lifecycle.pause();
    // Time passes while no timer runs.
    jest.spyOn(performance, 'now').mockReturnValue(30_000);

    lifecycle.resume();

    expect(page.getState().pendingView?.id).toBe(2);
  });

  test('keeps a retry that is in progress', async () => {
    const { page, lifecycle, emitEvent } = await startPage();
    emitEvent(FAILED);
    await advanceTime(5000);
    lifecycle.pause();

    lifecycle.resume();

    expect(page.getState().pendingView?.id).toBe(2);
  });

  test('does not reload a healthy page', async () => {
    const { page, lifecycle, finishLoad } = await startPage();
    finishLoad();
    lifecycle.pause();

    lifecycle.resume();

    expect(page.getState().pendingView).toBeNull();
  });
});

test('a commit before the Panel remounted does not make a hung load succeed', async () => {
  const { page, emitEvent } = await startPage();
  emitEvent({ type: 'committed', url: TEST_PAGE_URL });

  page.handlePanelMount();
  await advanceTime(30_000);

  expect(page.getState().failure?.cause).toBe('timeout');
});

describe('a touch while the page reloads by itself', () => {
  async function startReloading(changes: Partial<Settings>) {
    const started = await startPage();
    await started.stores.storage.save(changes);
    started.finishLoad();
    started.page.recordPageTouch();
    await advanceTime(60_000);
    return started;
  }

  test.each([
    [59_999, undefined],
    [60_000, 3],
  ])(
    'postpones a refresh: after %i ms view %s loads',
    async (idleMs, viewId) => {
      const { page } = await startReloading({ refreshMinutes: 1 });

      page.recordPageTouch();
      await advanceTime(idleMs);

      expect(page.getState().pendingView?.id).toBe(viewId);
    },
  );

  test('does not stop the return to the start page', async () => {
    const { page } = await startReloading({ idleReturnMinutes: 1 });

    page.recordPageTouch();

    expect(page.getState().pendingView?.id).toBe(2);
  });

  test('does not stop a refresh once the visible page has failed', async () => {
    const { page } = await startReloading({ refreshMinutes: 1 });
    page.handleViewEvent(1, FAILED);

    page.recordPageTouch();

    expect(page.getState().pendingView?.id).toBe(2);
  });
});

describe('the address of a failure', () => {
  test('is the link that the visible page followed', async () => {
    const { page, finishLoad, requestNavigation, emitEvent } =
      await startPage();
    finishLoad();
    requestNavigation(OTHER_HOST_URL);

    emitEvent(FAILED);

    expect(page.getState().failure?.url).toBe(OTHER_HOST_URL);
  });

  test('is the current document when the page reloaded itself', async () => {
    const { page, finishLoad, requestNavigation, emitEvent } =
      await startPage();
    finishLoad();
    requestNavigation('https://short-link.test/');
    emitEvent({ type: 'committed', url: OTHER_HOST_URL });

    emitEvent(FAILED);

    expect(page.getState().failure?.url).toBe(OTHER_HOST_URL);
  });

  test('is the target of a redirect that timed out', async () => {
    const { page, requestNavigation } = await startPage();
    requestNavigation(OTHER_HOST_URL);

    await advanceTime(30_000);

    expect(page.getState().failure?.url).toBe(OTHER_HOST_URL);
  });

  test('is never a link that was blocked', async () => {
    const { stores, finishLoad, requestNavigation, emitEvent } =
      await startPage();
    await stores.storage.save({ navigationRestricted: true });
    finishLoad();
    requestNavigation(OTHER_HOST_URL);

    emitEvent(FAILED);

    expect(stores.page.getState().failure?.url).toBe(TEST_PAGE_URL);
  });
});
