import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE_MS } from '../constants/limits';
import type { DeviceInfo, TimeFormat } from '../types/services';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';

export interface ClockState extends TimeFormat {
  /** The start of the current minute, in epoch ms. */
  minuteStartMs: number;
}

/** Wall-clock time. Its subscribers notice a clock change within a minute. */
export interface ClockStore extends ReadableStore<ClockState> {
  /** Reads the clock now, and again at the start of each minute. */
  refresh(): void;
}

interface Dependencies {
  deviceInfo: DeviceInfo;
  deadlines: DeadlineGroup;
}

export function createClockStore({
  deviceInfo,
  deadlines,
}: Dependencies): ClockStore {
  const store = createStore<ClockState>(readClock);
  const nextMinute = deadlines.create(refresh);

  function readClock(): ClockState {
    return {
      ...deviceInfo.getTimeFormat(),
      minuteStartMs: Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
    };
  }

  function refresh(): void {
    const clock = readClock();
    nextMinute.schedule(clock.minuteStartMs + MINUTE_MS - Date.now());
    if (!shallow(clock, store.getState())) {
      store.setState(clock);
    }
  }

  return { ...store, refresh };
}
