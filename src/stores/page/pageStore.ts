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
import { INITIAL_PAGE_STATE, type PageState } from './pageState';

/** Time for Android to destroy a web view after React has unmounted it. */
const VIEW_TEARDOWN_MS = 500;

export interface PageStore extends ReadableStore<PageState> {
  start(): void;
  /** Loads the page again. The visible page stays until the load succeeds. */
  reload(): void;
  /** Stores a validated address and loads it, even if it is unchanged. */
  saveUrl(pageUrl: string): Promise<void>;
  /** Shows a validated address without saving it, then returns to `pageUrl`. */
  showTemporaryPage(url: string, durationSeconds: number): void;
  /** Runs `action` with no web view mounted, then loads the page. */
  runWithoutViews(action: () => Promise<void>): Promise<void>;
  /** The Panel calls this on each mount: its earlier views are gone. */
  handlePanelMount(): void;
  handleViewEvent(viewId: number, event: PageViewEvent): void;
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
    store.setState({ isTouched: true });
  }

  function watchNetwork(): void {
    watchState(
      environment,
      state => state.isConnected,
      isConnected => {
        const { failure, pendingView } = store.getState();
        if (isConnected && (failure || pendingView)) {
          loader.load();
        }
      },
    );
    // A switch between two networks can arrive without a disconnection.
    watchState(
      environment,
      state => state.lanAddress,
      lanAddress => {
        const { failure, pendingView } = store.getState();
        if (lanAddress !== null && failure && !pendingView) {
          loader.load();
        }
      },
    );
  }

  return {
    ...store,
    reload: loader.load,
    recordPageTouch,
    start() {
      loader.load();
      watchState(storage, state => state.values.pageUrl, showSavedPage);
      watchNetwork();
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
      if (store.getState().visibleView) {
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
