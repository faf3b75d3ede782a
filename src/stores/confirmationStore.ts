import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from '../types/store';

export type Confirmation =
  | 'clearSiteData'
  | 'discardAddress'
  | 'regenerateToken'
  | 'removeDeviceOwner';

export interface ConfirmationState {
  confirmation: Confirmation | null;
}

export interface ConfirmationStore extends ReadableStore<ConfirmationState> {
  /** Opens the sheet, and resolves true if the user confirms. */
  request(confirmation: Confirmation): Promise<boolean>;
  /** Closes the sheet, if it is open. */
  respond(isConfirmed: boolean): void;
}

export function createConfirmationStore(): ConfirmationStore {
  const store = createStore<ConfirmationState>(() => ({ confirmation: null }));
  let resolveRequest: ((isConfirmed: boolean) => void) | null = null;

  return {
    ...store,
    request(confirmation) {
      resolveRequest?.(false);
      return new Promise(resolve => {
        resolveRequest = resolve;
        store.setState({ confirmation });
      });
    },
    respond(isConfirmed) {
      resolveRequest?.(isConfirmed);
      resolveRequest = null;
      store.setState({ confirmation: null });
    },
  };
}
