import { MINUTE_MS } from '../../constants/limits';
import type { SoftKeyboard } from '../../types/services';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { watchState } from '../../utils/watchState';
import type { ActivityStore } from '../activityStore';
import type { StorageStore } from '../storageStore';
import type { PageStore } from './pageStore';

/** A refresh waits until the page has been untouched for this long. */
const REFRESH_IDLE_MS = MINUTE_MS;

interface Dependencies {
  storage: StorageStore;
  activity: ActivityStore;
  page: PageStore;
  keyboard: SoftKeyboard;
  deadlines: DeadlineGroup;
}

/** Reloads an unattended page: "Return to start page" and "Refresh". */
export function startPageRefresh({
  storage,
  activity,
  page,
  keyboard,
  deadlines,
}: Dependencies): void {
  const nextReturn = deadlines.create(returnToStartPage);
  const nextRefresh = deadlines.create(refreshPage);
  /** The visible view that a refresh, or one of its retries, is to replace. */
  let refreshedViewId: number | undefined;

  function reloadPage(): void {
    // A visitor can leave a form with the keyboard open.
    keyboard.hide();
    page.reload();
  }

  function returnToStartPage(): void {
    if (page.getState().failure) {
      // An outage must not keep the last visitor's form on the wall.
      keyboard.hide();
      page.dropFrame();
    } else {
      reloadPage();
    }
  }

  function refreshPage(): void {
    refreshedViewId = page.getState().visibleView?.id;
    reloadPage();
  }

  /** A touch also postpones a refresh that is loading or retrying already. */
  function cancelRefresh(): void {
    const { visibleView } = page.getState();
    if (visibleView && visibleView.id === refreshedViewId) {
      refreshedViewId = undefined;
      page.cancelReload();
    }
  }

  function scheduleReloads(): void {
    const state = page.getState();
    const { idleReturnMinutes, refreshMinutes } = storage.getValues();
    const { lastInteractionAt } = activity.getState();
    const canReload =
      state.visibleView !== null &&
      state.pendingView === null &&
      state.temporaryUrl === null;
    const returnAt =
      canReload && idleReturnMinutes > 0 && state.touchCount > 0
        ? lastInteractionAt + idleReturnMinutes * MINUTE_MS
        : Infinity;
    const refreshAt =
      canReload && refreshMinutes > 0 && state.failure === null
        ? Math.max(
            state.loadedAt + refreshMinutes * MINUTE_MS,
            lastInteractionAt + REFRESH_IDLE_MS,
          )
        : Infinity;
    nextReturn.scheduleAt(returnAt);
    nextRefresh.scheduleAt(refreshAt);
  }

  watchState(page, state => state.touchCount, cancelRefresh);
  storage.subscribe(scheduleReloads);
  activity.subscribe(scheduleReloads);
  page.subscribe(scheduleReloads);
}
