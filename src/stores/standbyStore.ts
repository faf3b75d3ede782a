import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../constants/limits';
import type { SoftKeyboard } from '../types/services';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { isWithinDailyInterval } from '../utils/timeOfDay';
import type { ActivityStore } from './activityStore';
import type { ClockStore } from './clockStore';
import type { EnvironmentStore } from './environmentStore';
import type { PageStore } from './page/pageStore';
import type { PinPromptStore } from './pin/pinPromptStore';
import type { ScreenStore } from './screenStore';
import type { StorageStore } from './storageStore';

const SCHEDULED_IDLE_TIMEOUT_MS = MINUTE_MS;

export interface StandbyState {
  isAsleep: boolean;
  isScheduledTime: boolean;
}

export interface StandbyStore extends ReadableStore<StandbyState> {
  start(): void;
  /** Also closes Settings and every sheet. */
  sleep(): void;
  /** Also restarts the idle timeout. */
  wake(): void;
}

interface Dependencies {
  storage: StorageStore;
  clock: ClockStore;
  activity: ActivityStore;
  environment: EnvironmentStore;
  screen: ScreenStore;
  pinPrompt: PinPromptStore;
  page: PageStore;
  keyboard: SoftKeyboard;
  deadlines: DeadlineGroup;
}

export function createStandbyStore({
  storage,
  clock,
  activity,
  environment,
  screen,
  pinPrompt,
  page,
  keyboard,
  deadlines,
}: Dependencies): StandbyStore {
  const store = createStore<StandbyState>(() => ({
    isAsleep: false,
    isScheduledTime: false,
  }));
  const idleTimeout = deadlines.create(sleep);
  /** `performance.now()` of the last wake or of the end of the last use. */
  let idleSince = 0;
  let wasInUse = false;

  function sleep(): void {
    screen.closeOverlays();
    keyboard.hide();
    store.setState({ isAsleep: true });
    scheduleIdleTimeout();
  }

  function wake(): void {
    idleSince = performance.now();
    store.setState({ isAsleep: false });
    scheduleIdleTimeout();
  }

  function isInUse(): boolean {
    const { baseScreen, isSettingsOpen } = screen.getState();
    return (
      baseScreen === 'Setup' ||
      isSettingsOpen ||
      pinPrompt.getState().step !== null ||
      environment.getState().isKeyboardOpen ||
      page.getState().temporaryUrl !== null
    );
  }

  function getIdleTimeoutMs(): number {
    const { isAsleep, isScheduledTime } = store.getState();
    const { standbyMinutes } = storage.getValues();
    if (isAsleep || isInUse()) {
      return Infinity;
    }
    if (isScheduledTime) {
      return SCHEDULED_IDLE_TIMEOUT_MS;
    }
    return standbyMinutes > 0 ? standbyMinutes * MINUTE_MS : Infinity;
  }

  function scheduleIdleTimeout(): void {
    if (wasInUse) {
      idleSince = performance.now();
    }
    wasInUse = isInUse();
    const { lastInteractionAt } = activity.getState();
    idleTimeout.scheduleAt(
      Math.max(idleSince, lastInteractionAt) + getIdleTimeoutMs(),
    );
  }

  /** At the schedule's start, the shorter idle timeout is what sleeps the panel. */
  function applySchedule(): void {
    const values = storage.getValues();
    const wasScheduledTime = store.getState().isScheduledTime;
    const isScheduledTime =
      values.scheduleEnabled &&
      isWithinDailyInterval(
        new Date(clock.getState().minuteStartMs),
        values.scheduleStartTime,
        values.scheduleEndTime,
      );
    store.setState({ isScheduledTime });
    if (wasScheduledTime && !isScheduledTime) {
      wake();
    } else {
      scheduleIdleTimeout();
      idleTimeout.check();
    }
  }

  return {
    ...store,
    sleep,
    wake,
    start() {
      idleSince = performance.now();
      applySchedule();
      [storage, clock].forEach(source => source.subscribe(applySchedule));
      [activity, environment, screen, pinPrompt, page].forEach(source =>
        source.subscribe(scheduleIdleTimeout),
      );
    },
  };
}
