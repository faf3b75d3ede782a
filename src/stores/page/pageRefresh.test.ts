import { advanceTime, startStores } from '../../../test/startStores';
import {
  completeLoad,
  failLoad,
  getViewId,
} from '../../../test/stores/pageLoads';
import { HOUR_MS, MINUTE_MS } from '../../constants/limits';
import type { Settings } from '../../types/model';
import type { Stores } from '../createStores';

async function startShowing(values: Partial<Settings>) {
  const started = await startStores({ scenario: 'free', values });
  completeLoad(started.stores);
  return started;
}

/** These tests answer no reload, so one that started is pending or timed out. */
function hasReloaded({ page }: Stores): boolean {
  const { pendingView, failure } = page.getState();
  return pendingView !== null || failure !== null;
}

test('by default a touched page is never reloaded', async () => {
  const { stores } = await startShowing({});
  stores.page.recordPageTouch();

  await advanceTime(5 * HOUR_MS);

  expect(hasReloaded(stores)).toBe(false);
});

describe('Return to start page after 2 minutes', () => {
  test.each([
    [2 * MINUTE_MS - 1, false],
    [2 * MINUTE_MS, true],
  ])(
    'has reloaded %i ms after the last touch: %s',
    async (idleMs, expected) => {
      const { stores } = await startShowing({ idleReturnMinutes: 2 });
      stores.page.recordPageTouch();
      await advanceTime(MINUTE_MS);
      stores.page.recordPageTouch();

      await advanceTime(idleMs);

      expect(hasReloaded(stores)).toBe(expected);
    },
  );

  test('counts typing as a touch', async () => {
    const { stores } = await startShowing({ idleReturnMinutes: 2 });
    const viewId = getViewId(stores, 'visibleView');

    stores.page.handleViewEvent(viewId, { type: 'typed' });
    await advanceTime(2 * MINUTE_MS);

    expect(hasReloaded(stores)).toBe(true);
  });

  test('ignores a touch outside the page', async () => {
    const { stores } = await startShowing({ idleReturnMinutes: 2 });

    stores.activity.recordInteraction();
    await advanceTime(10 * MINUTE_MS);

    expect(hasReloaded(stores)).toBe(false);
  });

  test('reloads only once for one visitor', async () => {
    const { stores } = await startShowing({ idleReturnMinutes: 2 });
    stores.page.recordPageTouch();
    await advanceTime(2 * MINUTE_MS);
    completeLoad(stores);

    await advanceTime(10 * MINUTE_MS);

    expect(hasReloaded(stores)).toBe(false);
  });

  test('also works in standby', async () => {
    const { stores } = await startShowing({ idleReturnMinutes: 2 });
    stores.page.recordPageTouch();
    stores.standby.sleep();

    await advanceTime(2 * MINUTE_MS);

    expect(hasReloaded(stores)).toBe(true);
  });

  test('removes the visitor’s page when the start page is unreachable', async () => {
    const { stores } = await startShowing({ idleReturnMinutes: 2 });
    stores.page.recordPageTouch();
    await advanceTime(2 * MINUTE_MS);

    failLoad(stores);
    await advanceTime(1);

    expect(stores.page.getState().visibleView).toBeNull();
  });

  test('hides the keyboard that a visitor left open', async () => {
    const { stores, device } = await startShowing({ idleReturnMinutes: 2 });
    stores.page.recordPageTouch();
    device.keyboard.open();

    await advanceTime(2 * MINUTE_MS);

    expect(device.keyboard.isOpen()).toBe(false);
  });
});

describe('Refresh every 10 minutes', () => {
  test.each([
    [10 * MINUTE_MS - 1, false],
    [10 * MINUTE_MS, true],
  ])('has reloaded %i ms after a refresh: %s', async (elapsedMs, expected) => {
    const { stores } = await startShowing({ refreshMinutes: 10 });
    await advanceTime(10 * MINUTE_MS);
    completeLoad(stores);

    await advanceTime(elapsedMs);

    expect(hasReloaded(stores)).toBe(expected);
  });

  test.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
  ])('has reloaded %i ms after a late touch: %s', async (idleMs, expected) => {
    const { stores } = await startShowing({ refreshMinutes: 10 });
    await advanceTime(10 * MINUTE_MS - 1);
    stores.page.recordPageTouch();

    await advanceTime(idleMs);

    expect(hasReloaded(stores)).toBe(expected);
  });

  test('does not replace a page that was touched during the load', async () => {
    const { stores } = await startShowing({ refreshMinutes: 10 });
    const touchedViewId = getViewId(stores, 'visibleView');
    await advanceTime(10 * MINUTE_MS);
    const pendingViewId = getViewId(stores, 'pendingView');

    stores.page.recordPageTouch();
    stores.page.handleViewEvent(pendingViewId, {
      type: 'loaded',
      httpErrorStatus: null,
    });

    expect(getViewId(stores, 'visibleView')).toBe(touchedViewId);
  });

  test('leaves a failed refresh to the retry backoff', async () => {
    const { stores } = await startShowing({ refreshMinutes: 10 });
    await advanceTime(10 * MINUTE_MS);

    failLoad(stores);
    await advanceTime(4999);

    expect(stores.page.getState().pendingView).toBeNull();
  });

  test.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
  ])(
    'has retried %i ms after a touch that follows a failure: %s',
    async (idleMs, expected) => {
      const { stores } = await startShowing({ refreshMinutes: 10 });
      await advanceTime(10 * MINUTE_MS);
      failLoad(stores);

      stores.page.recordPageTouch();
      await advanceTime(idleMs);

      expect(hasReloaded(stores)).toBe(expected);
    },
  );

  test('does not reload a temporary page', async () => {
    const { stores } = await startShowing({ refreshMinutes: 10 });
    stores.page.showTemporaryPage('http://door.test/', 3600);
    completeLoad(stores);

    await advanceTime(20 * MINUTE_MS);

    expect(hasReloaded(stores)).toBe(false);
  });
});
