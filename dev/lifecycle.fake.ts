import type { Lifecycle } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeLifecycle {
  isForeground(): boolean;
  /** Timers keep running here. On Android they stop until `resume`. */
  pause(): void;
  resume(): void;
  getSubscriptionCount(): number;
  createService(appProcess: FakeProcess): Lifecycle;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;

  function setForeground(value: boolean): void {
    if (isForeground !== value) {
      isForeground = value;
      [...listeners].forEach(listener => listener(value));
    }
  }

  return {
    isForeground: () => isForeground,
    pause: () => setForeground(false),
    resume: () => setForeground(true),
    getSubscriptionCount: () => listeners.size,

    createService(appProcess) {
      isForeground = true;
      return {
        isForeground: () => isForeground,
        subscribe: listener => appProcess.register(listeners, listener),
      };
    },
  };
}
