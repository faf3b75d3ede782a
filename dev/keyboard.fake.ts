import type { SoftKeyboard } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeKeyboard {
  isOpen(): boolean;
  open(): void;
  close(): void;
  getSubscriptionCount(): number;
  createService(appProcess: FakeProcess): SoftKeyboard;
}

export function createFakeKeyboard(): FakeKeyboard {
  const listeners = new Set<(isOpen: boolean) => void>();
  let isOpen = false;

  function setOpen(value: boolean): void {
    if (isOpen !== value) {
      isOpen = value;
      [...listeners].forEach(listener => listener(value));
    }
  }

  return {
    isOpen: () => isOpen,
    open: () => setOpen(true),
    close: () => setOpen(false),
    getSubscriptionCount: () => listeners.size,

    createService(appProcess) {
      isOpen = false;
      return {
        subscribe: listener => appProcess.register(listeners, listener),
        hide() {
          appProcess.run(() => setOpen(false));
        },
      };
    },
  };
}
