import type { BackButton } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeBackButton {
  /** Presses that found no listener. MainActivity ignores them. */
  unhandledPressCount: number;
  /** Calls only the newest listener, as React Native's BackHandler does. */
  press(): void;
  getSubscriptionCount(): number;
  createService(appProcess: FakeProcess): BackButton;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();

  const fake: FakeBackButton = {
    unhandledPressCount: 0,

    press() {
      const newestListener = [...listeners].at(-1);
      if (newestListener) {
        newestListener();
      } else {
        fake.unhandledPressCount += 1;
      }
    },

    getSubscriptionCount: () => listeners.size,

    createService: appProcess => ({
      subscribe: listener => appProcess.register(listeners, listener),
    }),
  };
  return fake;
}
