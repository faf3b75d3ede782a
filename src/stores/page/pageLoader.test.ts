import { TEST_PAGE_URL } from '../../../test/prepareDevice';
import { advanceTime, startStores } from '../../../test/startStores';
import {
  completeLoad,
  failLoad,
  getViewId,
} from '../../../test/stores/pageLoads';
import { pauseActivity } from '../../../test/stores/pauseActivity';
import { MINUTE_MS } from '../../constants/limits';
import type { PageViewEvent } from '../../types/page';
import type { Stores } from '../createStores';
import { getPanelState } from '../getPanelState';

function startLoading() {
  return startStores({ scenario: 'free' });
}

async function startShowing() {
  const started = await startLoading();
  completeLoad(started.stores);
  return started;
}

function isLoading({ page }: Stores): boolean {
  return page.getState().pendingView !== null;
}

function getTimeToRetryMs({ page }: Stores): number {
  return (page.getState().failure?.retryAt ?? NaN) - performance.now();
}

function emitFromVisibleView(stores: Stores, event: PageViewEvent): void {
  stores.page.handleViewEvent(getViewId(stores, 'visibleView'), event);
}

describe('retries', () => {
  test('wait 5, 10, 20, 40, then 60 s', async () => {
    const { stores } = await startLoading();
    const delaysMs: number[] = [];

    while (delaysMs.length < 6) {
      failLoad(stores);
      delaysMs.push(getTimeToRetryMs(stores));
      await advanceTime(getTimeToRetryMs(stores));
    }

    expect(delaysMs).toEqual([5000, 10_000, 20_000, 40_000, 60_000, 60_000]);
  });

  test.each([
    [4999, false],
    [5000, true],
  ])('have started %i ms after a failure: %s', async (elapsedMs, expected) => {
    const { stores } = await startLoading();
    failLoad(stores);

    await advanceTime(elapsedMs);

    expect(isLoading(stores)).toBe(expected);
  });

  test('wait 5 s again after a success', async () => {
    const { stores } = await startLoading();
    failLoad(stores);
    await advanceTime(5000);
    completeLoad(stores);

    stores.page.reload();
    failLoad(stores);

    expect(getTimeToRetryMs(stores)).toBe(5000);
  });

  test('start on resume when they became due during a pause', async () => {
    const { stores, device } = await startLoading();
    failLoad(stores);

    pauseActivity(device, 5000);

    expect(isLoading(stores)).toBe(true);
  });

  test('are not delayed by a clock that is set back', async () => {
    const { stores } = await startLoading();
    failLoad(stores);

    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    await advanceTime(5000);

    expect(isLoading(stores)).toBe(true);
  });
});

describe('a slow load', () => {
  test.each([
    [29_999, undefined],
    [30_000, 'timeout'],
  ])('without a commit for %i ms fails with %s', async (elapsedMs, cause) => {
    const { stores } = await startLoading();

    await advanceTime(elapsedMs);

    expect(stores.page.getState().failure?.cause).toBe(cause);
  });

  test('that has committed is shown after 30 s', async () => {
    const { stores } = await startLoading();
    stores.page.handleViewEvent(getViewId(stores, 'pendingView'), {
      type: 'committed',
      url: TEST_PAGE_URL,
    });

    await advanceTime(30_000);

    expect(getPanelState(stores)).toBe('showing');
  });
});

test.each([
  [502, 29_999, false],
  [502, 30_000, true],
  [503, 30_000, true],
  [504, 30_000, true],
  [500, 30_000, false],
  [404, 30_000, false],
])(
  'a %i page is loading again after %i ms: %s',
  async (httpErrorStatus, elapsedMs, expected) => {
    const { stores } = await startLoading();
    completeLoad(stores, { httpErrorStatus });

    await advanceTime(elapsedMs);

    expect(isLoading(stores)).toBe(expected);
  },
);

test('a 502 page that recovers by itself is not refreshed', async () => {
  const { stores } = await startLoading();
  completeLoad(stores, { httpErrorStatus: 502 });

  emitFromVisibleView(stores, { type: 'loaded', httpErrorStatus: null });
  await advanceTime(30_000);

  expect(isLoading(stores)).toBe(false);
});

test('a failure of a replaced view is ignored', async () => {
  const { stores } = await startLoading();
  const viewId = getViewId(stores, 'pendingView');
  stores.page.reload();

  stores.page.handleViewEvent(viewId, { type: 'failed', cause: 'refused' });

  expect(getPanelState(stores)).toBe('loading');
});

test('a failure without a network has that as its cause', async () => {
  const { stores, device } = await startLoading();
  device.network.setConnected(false);

  failLoad(stores, 'nameNotFound');

  expect(stores.page.getState().failure?.cause).toBe('noNetwork');
});

test('a failure of the last frame does not cancel a running load', async () => {
  const { stores } = await startShowing();
  stores.page.reload();

  emitFromVisibleView(stores, { type: 'failed', cause: 'refused' });

  expect(getPanelState(stores)).toBe('loading');
});

describe('renderer crashes', () => {
  test('follow the backoff from the second on', async () => {
    const { stores } = await startShowing();
    emitFromVisibleView(stores, { type: 'crashed' });
    const delaysMs: number[] = [];

    while (delaysMs.length < 3) {
      completeLoad(stores);
      emitFromVisibleView(stores, { type: 'crashed' });
      delaysMs.push(getTimeToRetryMs(stores));
      await advanceTime(getTimeToRetryMs(stores));
    }

    expect(delaysMs).toEqual([5000, 10_000, 20_000]);
  });

  test.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
  ])('%i ms apart reload at once: %s', async (intervalMs, expected) => {
    const { stores } = await startShowing();
    emitFromVisibleView(stores, { type: 'crashed' });
    completeLoad(stores);
    await advanceTime(intervalMs);

    emitFromVisibleView(stores, { type: 'crashed' });

    expect(isLoading(stores)).toBe(expected);
  });

  test('count once when two views report the same one', async () => {
    const { stores } = await startShowing();
    stores.page.reload();
    const pendingViewId = getViewId(stores, 'pendingView');

    emitFromVisibleView(stores, { type: 'crashed' });
    stores.page.handleViewEvent(pendingViewId, { type: 'crashed' });

    expect(getPanelState(stores)).toBe('loading');
  });
});
