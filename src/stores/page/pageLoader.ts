import type { StoreApi } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS } from '../../constants/limits';
import type { PageFailureCause, PageViewEvent } from '../../types/page';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import type { EnvironmentStore } from '../environmentStore';
import { findView, type PageState, type PageViewState } from './pageState';

const LOAD_TIMEOUT_MS = 30 * SECOND_MS;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];
const GATEWAY_ERROR_REFRESH_MS = 30 * SECOND_MS;
/** A crash this soon after the previous one counts as a repeated crash. */
const CRASH_SERIES_INTERVAL_MS = 5 * MINUTE_MS;

/** Runs load attempts: their timeout, their outcome and the retry backoff. */
export interface PageLoader {
  /** Starts an attempt in a hidden view, replacing any attempt in progress. */
  load(): void;
  /** Loads as if no attempt had failed. */
  restart(): void;
  /** Ends an attempt and its retries, unless the visible page needs replacing. */
  cancelLoad(): void;
  /** Unmounts the visible view. Attempts and retries go on. */
  dropFrame(): void;
  /** Unmounts every view, and stops retrying until the next load. */
  unload(): void;
  recordNavigation(view: PageViewState, url: string): void;
  handleViewEvent(viewId: number, event: PageViewEvent): void;
}

interface Dependencies {
  store: StoreApi<PageState>;
  environment: EnvironmentStore;
  deadlines: DeadlineGroup;
  /** Returns null while nothing may be loaded. */
  getTargetUrl(): string | null;
}

export function createPageLoader({
  store,
  environment,
  deadlines,
  getTargetUrl,
}: Dependencies): PageLoader {
  const loadTimeout = deadlines.create(handleLoadTimeout);
  const nextLoad = deadlines.create(load);
  /** Navigations in progress. A commit replaces the view, which drops its entry. */
  const requestedUrls = new WeakMap<PageViewState, string>();
  let lastViewId = 0;
  let retryAttempt = 0;
  let crashCount = 0;
  let lastCrashAt = -Infinity;

  function load(): void {
    const url = getTargetUrl();
    if (url === null) {
      unload();
      return;
    }
    nextLoad.cancel();
    loadTimeout.schedule(LOAD_TIMEOUT_MS);
    lastViewId += 1;
    store.setState({
      pendingView: {
        id: lastViewId,
        url,
        landingUrl: null,
        currentUrl: url,
        isTemporary: url === store.getState().temporaryUrl,
      },
    });
  }

  function restart(): void {
    retryAttempt = 0;
    load();
    store.setState({ failure: null });
  }

  function cancelLoad(): void {
    const { visibleView, httpErrorStatus } = store.getState();
    if (
      visibleView &&
      visibleView.url === getTargetUrl() &&
      httpErrorStatus === null
    ) {
      loadTimeout.cancel();
      nextLoad.cancel();
      store.setState({ pendingView: null, failure: null });
    }
  }

  function dropFrame(): void {
    store.setState({ visibleView: null, httpErrorStatus: null });
  }

  function unload(): void {
    nextLoad.cancel();
    loadTimeout.cancel();
    store.setState({
      visibleView: null,
      pendingView: null,
      failure: null,
      httpErrorStatus: null,
    });
  }

  function scheduleRetry(
    cause: PageFailureCause,
    url: string,
    delayMs: number,
  ): void {
    loadTimeout.cancel();
    nextLoad.schedule(delayMs);
    store.setState({
      pendingView: null,
      failure: { cause, url, retryAt: performance.now() + delayMs },
    });
  }

  function handleLoadTimeout(): void {
    const { pendingView } = store.getState();
    if (pendingView?.landingUrl) {
      handleSuccess(pendingView, null);
    } else if (pendingView) {
      handleFailure(pendingView, 'timeout');
    }
  }

  function handleCommit(view: PageViewState, url: string): void {
    const slot =
      view === store.getState().pendingView ? 'pendingView' : 'visibleView';
    store.setState({
      [slot]: { ...view, landingUrl: view.landingUrl ?? url, currentUrl: url },
    });
  }

  function handleSuccess(
    view: PageViewState,
    httpErrorStatus: number | null,
  ): void {
    if (view === store.getState().pendingView) {
      loadTimeout.cancel();
      retryAttempt = 0;
      store.setState({
        visibleView: view,
        pendingView: null,
        failure: null,
        loadedAt: performance.now(),
        touchCount: 0,
      });
    }
    store.setState({ httpErrorStatus });

    const { pendingView, failure } = store.getState();
    if (pendingView || failure) {
      return;
    }
    if (GATEWAY_ERROR_STATUSES.some(status => status === httpErrorStatus)) {
      nextLoad.schedule(GATEWAY_ERROR_REFRESH_MS);
    } else {
      nextLoad.cancel();
    }
  }

  function handleFailure(view: PageViewState, cause: PageFailureCause): void {
    const { visibleView, pendingView, failure, temporaryUrl } =
      store.getState();
    if (view === visibleView) {
      dropFrame();
      if (pendingView || failure) {
        // An attempt is running or scheduled already.
        return;
      }
    } else if (visibleView?.isTemporary && visibleView.url !== temporaryUrl) {
      // A temporary page that has ended is not a frame to keep.
      dropFrame();
    }
    scheduleRetry(
      environment.getState().isConnected ? cause : 'noNetwork',
      requestedUrls.get(view) ?? view.currentUrl,
      getRetryDelayMs(retryAttempt),
    );
    retryAttempt += 1;
  }

  function handleCrash(view: PageViewState): void {
    const isRepeated =
      performance.now() - lastCrashAt < CRASH_SERIES_INTERVAL_MS;
    lastCrashAt = performance.now();
    crashCount = isRepeated ? crashCount + 1 : 0;
    // All views share one renderer.
    unload();
    if (isRepeated) {
      scheduleRetry('crash', view.url, getRetryDelayMs(crashCount - 1));
    } else {
      load();
    }
  }

  function handleViewEvent(viewId: number, event: PageViewEvent): void {
    // A view that has been replaced can still deliver events.
    const view = findView(store.getState(), viewId);
    if (!view) {
      return;
    }
    switch (event.type) {
      case 'committed':
        return handleCommit(view, event.url);
      case 'loaded':
        return handleSuccess(view, event.httpErrorStatus);
      case 'failed':
        return handleFailure(view, event.cause);
      case 'crashed':
        return handleCrash(view);
    }
  }

  return {
    load,
    restart,
    cancelLoad,
    dropFrame,
    unload,
    handleViewEvent,
    recordNavigation: (view, url) => requestedUrls.set(view, url),
  };
}
