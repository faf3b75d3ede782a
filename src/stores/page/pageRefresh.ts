import { MINUTE_MS } from '../../constants/limits';
import type { SoftKeyboard } from '../../types/services';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import type { ActivityStore } from '../activityStore';
import type { StorageStore } from '../storageStore';
import { getLoadState } from './pageState';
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
  const nextReturn = deadlines.create(reloadPage);
  const nextRefresh = deadlines.create(() => {
    reloadPage();
    refreshViewId = page.getState().pendingView?.id;
  });
  let refreshViewId: number | undefined;

  function reloadPage(): void {
    // A visitor can leave a form with the keyboard open.
    keyboard.hide();
    page.reload();
  }

  /** A touch also postpones a refresh that is loading already. */
  function cancelRefresh(): void {
    const { pendingView } = page.getState();
    if (pendingView && pendingView.id === refreshViewId) {
      page.cancelReload();
    }
  }

  function scheduleReloads(): void {
    const state = page.getState();
    const { idleReturnMinutes, refreshMinutes } = storage.getValues();
    const { lastInteractionAt } = activity.getState();
    const isShowingSavedPage =
      state.visibleView !== null &&
      state.temporaryUrl === null &&
      getLoadState(state) === 'showing';
    const returnAt =
      isShowingSavedPage && idleReturnMinutes > 0 && state.isTouched
        ? lastInteractionAt + idleReturnMinutes * MINUTE_MS
        : Infinity;
    const refreshAt =
      isShowingSavedPage && refreshMinutes > 0
        ? Math.max(
            state.loadedAt + refreshMinutes * MINUTE_MS,
            lastInteractionAt + REFRESH_IDLE_MS,
          )
        : Infinity;
    nextReturn.scheduleAt(returnAt);
    nextRefresh.scheduleAt(refreshAt);
  }

  activity.subscribe(cancelRefresh);
  storage.subscribe(scheduleReloads);
  activity.subscribe(scheduleReloads);
  page.subscribe(scheduleReloads);
}
