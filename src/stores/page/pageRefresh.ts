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
  const nextReload = deadlines.create(() => {
    // A visitor can leave a form with the keyboard open.
    keyboard.hide();
    page.reload();
  });

  /** Returns `performance.now()` of the next reload, or Infinity for none. */
  function getReloadAt(): number {
    const state = page.getState();
    if (
      !state.visibleView ||
      state.temporaryUrl !== null ||
      getLoadState(state) !== 'showing'
    ) {
      return Infinity;
    }
    const { idleReturnMinutes, refreshMinutes } = storage.getValues();
    const { lastInteractionAt } = activity.getState();
    const returnAt =
      idleReturnMinutes > 0 && state.isTouched
        ? lastInteractionAt + idleReturnMinutes * MINUTE_MS
        : Infinity;
    const refreshAt =
      refreshMinutes > 0
        ? Math.max(
            state.loadedAt + refreshMinutes * MINUTE_MS,
            lastInteractionAt + REFRESH_IDLE_MS,
          )
        : Infinity;
    return Math.min(returnAt, refreshAt);
  }

  function scheduleReload(): void {
    nextReload.scheduleAt(getReloadAt());
  }

  storage.subscribe(scheduleReload);
  activity.subscribe(scheduleReload);
  page.subscribe(scheduleReload);
}
