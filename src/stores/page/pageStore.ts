import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../constants/limits';
import type { PageViewEvent } from '../../types/page';
import type { ReadableStore } from '../../types/store';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { waitMs } from '../../utils/timing';
import { watchState } from '../../utils/watchState';
import type { ActivityStore } from '../activityStore';
import type { EnvironmentStore } from '../environmentStore';
import type { StorageStore } from '../storageStore';
import { createPageLoader } from './pageLoader';
import {
  INITIAL_PAGE_STATE,
  type PageState,
  type PageViewState,
} from './pageState';

/** Time for Android to destroy a web view after React has unmounted it. */
const VIEW_TEARDOWN_MS = 500;

export interface PageStore extends ReadableStore<PageState> {
  start(): void;
  /** Loads the page again. The visible page stays until the load succeeds. */
  reload(): void;
  /** Ends a reload and its retries if the visible page is healthy. */
  cancelReload(): void;
  /** Removes the last frame during an outage. */
  dropFrame(): void;
  /** Stores a validated address and loads it, even if it is unchanged. */
  saveUrl(pageUrl: string): Promise<void>;
  /** Shows a validated address without saving it, then returns to `pageUrl`. */
  showTemporaryPage(url: string, durationSeconds: number): void;
  /** Runs `action` with no web view mounted, then loads the page. */
  runWithoutViews(action: () => Promise<void>): Promise<void>;
  /** The Panel calls this on each mount: its earlier views are gone. */
  handlePanelMount(): void;
  handleViewEvent(viewId: number, event: PageViewEvent): void;
  /** Keeps an allowed link's or redirect's `url`, to name it if it fails. */
  recordNavigation(view: PageViewState, url: string): void;
  recordPageTouch(): void;
}

interface Dependencies {
  storage: StorageStore;
  environment: EnvironmentStore;
  activity: ActivityStore;
  deadlines: DeadlineGroup;
}

export function createPageStore({
  storage,
  environment,
  activity,
  deadlines,
}: Dependencies): PageStore {
  const store = createStore<PageState>(() => INITIAL_PAGE_STATE);
  const temporaryPageEnd = deadlines.create(showSavedPage);
  const loader = createPageLoader({
    store,
    environment,
    deadlines,
    getTargetUrl,
  });
  let suspensionCount = 0;

  function getTargetUrl(): string | null {
    if (suspensionCount > 0) {
      return null;
    }
    return store.getState().temporaryUrl ?? storage.getValues().pageUrl;
  }

  function showSavedPage(): void {
    temporaryPageEnd.cancel();
    store.setState({ temporaryUrl: null });
    loader.restart();
  }

  function recordPageTouch(): void {
    activity.recordInteraction();
    store.setState(({ touchCount }) => ({ touchCount: touchCount + 1 }));
  }

  function watchNetwork(): void {
    environment.subscribe(({ isConnected, lanAddress }, previous) => {
      const { failure, pendingView } = store.getState();
      const isReconnected = isConnected && !previous.isConnected;
      // A switch between two networks can arrive without a disconnection.
      const hasNewAddress =
        lanAddress !== null && lanAddress !== previous.lanAddress;
      // The first report of the address must not restart the first load.
      if (isReconnected ? failure || pendingView : hasNewAddress && failure) {
        loader.load();
      }
    });
  }

  /** A pause holds back a view's events, so even a healthy load can time out. */
  function retryAfterPause(): void {
    const { failure, pendingView } = store.getState();
    if (failure && !pendingView) {
      loader.load();
    }
  }

  return {
    ...store,
    reload: loader.load,
    cancelReload: loader.cancelLoad,
    dropFrame: loader.dropFrame,
    recordNavigation: loader.recordNavigation,
    recordPageTouch,
    start() {
      loader.load();
      watchState(storage, state => state.values.pageUrl, showSavedPage);
      watchNetwork();
      environment.watchResume(retryAfterPause);
    },
    async saveUrl(pageUrl) {
      const isUnchanged = pageUrl === storage.getValues().pageUrl;
      await storage.save({ pageUrl, setupDraft: '' });
      if (isUnchanged) {
        showSavedPage();
      }
    },
    showTemporaryPage(url, durationSeconds) {
      temporaryPageEnd.schedule(durationSeconds * SECOND_MS);
      store.setState({ temporaryUrl: url });
      loader.restart();
    },
    async runWithoutViews(action) {
      suspensionCount += 1;
      loader.unload();
      try {
        await waitMs(VIEW_TEARDOWN_MS);
        await action();
      } finally {
        suspensionCount -= 1;
        loader.restart();
      }
    },
    handlePanelMount() {
      const { visibleView, pendingView } = store.getState();
      if (visibleView || pendingView?.landingUrl) {
        loader.unload();
        loader.load();
      }
    },
    handleViewEvent(viewId, event) {
      if (event.type === 'typed') {
        recordPageTouch();
      } else {
        loader.handleViewEvent(viewId, event);
      }
    },
  };
}
