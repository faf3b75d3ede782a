import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from '../types/store';

export interface ActivityState {
  /** `performance.now()` of the last touch or keystroke. */
  lastInteractionAt: number;
}

/** No component subscribes to this store, so a touch renders nothing. */
export interface ActivityStore extends ReadableStore<ActivityState> {
  recordInteraction(): void;
}

export function createActivityStore(): ActivityStore {
  const store = createStore<ActivityState>(() => ({
    lastInteractionAt: performance.now(),
  }));
  return {
    ...store,
    recordInteraction: () =>
      store.setState({ lastInteractionAt: performance.now() }),
  };
}
