import type { PageFailureCause } from '../../types/page';

/** One mounted web view. Each load attempt has a new `id`. */
export interface PageViewState {
  id: number;
  url: string;
  /** Where the load ended after redirects. Null until it has committed. */
  landingUrl: string | null;
  currentUrl: string;
  /** Whether `url` was a temporary page when the load started. */
  isTemporary: boolean;
}

export interface PageFailure {
  cause: PageFailureCause;
  url: string;
  /** `performance.now()` of the next attempt. */
  retryAt: number;
}

export interface PageState {
  /** The last successful load. */
  visibleView: PageViewState | null;
  /** The load in progress, hidden until it succeeds. */
  pendingView: PageViewState | null;
  /** The last failure. It stays during a retry, until a load succeeds. */
  failure: PageFailure | null;
  /** The 4xx or 5xx status of the visible page. */
  httpErrorStatus: number | null;
  /** Shown instead of `pageUrl` for a limited time. */
  temporaryUrl: string | null;
  /** `performance.now()` at which `visibleView` replaced its predecessor. */
  loadedAt: number;
  /** Touches and typing in `visibleView`. */
  touchCount: number;
}

export const INITIAL_PAGE_STATE: PageState = {
  visibleView: null,
  pendingView: null,
  failure: null,
  httpErrorStatus: null,
  temporaryUrl: null,
  loadedAt: 0,
  touchCount: 0,
};

export function getLoadState({
  pendingView,
  failure,
}: PageState): 'loading' | 'showing' | 'offline' {
  if (failure) {
    return 'offline';
  }
  return pendingView ? 'loading' : 'showing';
}

export function findView(
  { visibleView, pendingView }: PageState,
  viewId: number,
): PageViewState | undefined {
  return (
    [visibleView, pendingView].find(view => view?.id === viewId) ?? undefined
  );
}
