import type { Stores } from '../../src/stores/createStores';
import type { PageFailureCause } from '../../src/types/page';

export function getViewId(
  { page }: Stores,
  slot: 'pendingView' | 'visibleView',
): number {
  const view = page.getState()[slot];
  if (view === null) {
    throw new Error(`The page store has no ${slot}`);
  }
  return view.id;
}

/** Answers the load in progress, in a test that mounts no web view. */
export function completeLoad(
  stores: Stores,
  response: { httpErrorStatus?: number; redirectUrl?: string } = {},
): void {
  const viewId = getViewId(stores, 'pendingView');
  const url = response.redirectUrl ?? stores.page.getState().pendingView!.url;
  stores.page.handleViewEvent(viewId, { type: 'committed', url });
  stores.page.handleViewEvent(viewId, {
    type: 'loaded',
    httpErrorStatus: response.httpErrorStatus ?? null,
  });
}

export function failLoad(
  stores: Stores,
  cause: PageFailureCause = 'refused',
): void {
  stores.page.handleViewEvent(getViewId(stores, 'pendingView'), {
    type: 'failed',
    cause,
  });
}
