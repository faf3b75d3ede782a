import { createStore } from 'zustand/vanilla';
import type { NetworkStatus, Services } from '../types/services';
import type { ReadableStore } from '../types/store';
import { watchState } from '../utils/watchState';

export interface EnvironmentState extends NetworkStatus {
  isForeground: boolean;
  isKeyboardOpen: boolean;
}

/** Mirrors the device conditions that the other stores react to. */
export interface EnvironmentStore extends ReadableStore<EnvironmentState> {
  start(): void;
  watchResume(onResume: () => void): void;
}

export function createEnvironmentStore({
  keyboard,
  lifecycle,
  network,
}: Pick<Services, 'keyboard' | 'lifecycle' | 'network'>): EnvironmentStore {
  const store = createStore<EnvironmentState>(() => ({
    // Assumed until the first report, so that it does not count as a reconnection.
    isConnected: true,
    lanAddress: null,
    isForeground: true,
    isKeyboardOpen: false,
  }));

  return {
    ...store,
    start() {
      store.setState({ isForeground: lifecycle.isForeground() });
      lifecycle.subscribe(isForeground => store.setState({ isForeground }));
      keyboard.subscribe(isKeyboardOpen => store.setState({ isKeyboardOpen }));
      network.subscribe(status => store.setState(status));
    },
    watchResume(onResume) {
      watchState(
        store,
        state => state.isForeground,
        isForeground => isForeground && onResume(),
      );
    },
  };
}
