import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../constants/limits';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { hasPin, isPinEnforced } from '../utils/entitlement';
import { unmaskPassword } from '../utils/pageUrl';
import { watchState } from '../utils/watchState';
import type { ActivityStore } from './activityStore';
import type { ConfirmationStore } from './confirmationStore';
import type { PinPromptStore } from './pin/pinPromptStore';
import type { StorageStore } from './storageStore';

const INACTIVITY_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ScreenState {
  /** The screen under Settings and Standby. Null until storage has been read. */
  baseScreen: 'Setup' | 'Panel' | null;
  isSettingsOpen: boolean;
  /** Whether the PIN was entered to open Settings. */
  isPinVerified: boolean;
  /** The unsaved address in Settings. */
  addressDraft: string | null;
}

export interface ScreenStore extends ReadableStore<ScreenState> {
  start(): void;
  skipSetup(): void;
  /** Asks for the PIN first while it is enforced. */
  openSettings(): Promise<void>;
  /** Asks first when an address has been typed but not saved. */
  closeSettings(): Promise<void>;
  /** Closes Settings and every sheet without asking. */
  closeOverlays(): void;
  /** Closes the top sheet or Settings. Returns false when none is open. */
  closeTopOverlay(): boolean;
  setAddressDraft(addressDraft: string | null): void;
}

interface Dependencies {
  storage: StorageStore;
  activity: ActivityStore;
  pinPrompt: PinPromptStore;
  confirmation: ConfirmationStore;
  deadlines: DeadlineGroup;
}

export function createScreenStore({
  storage,
  activity,
  pinPrompt,
  confirmation,
  deadlines,
}: Dependencies): ScreenStore {
  const store = createStore<ScreenState>(() => ({
    baseScreen: null,
    isSettingsOpen: false,
    isPinVerified: false,
    addressDraft: null,
  }));
  const inactivityTimeout = deadlines.create(closeOverlays);

  function showPanel(): void {
    store.setState({ baseScreen: 'Panel' });
  }

  function closeOverlays(): void {
    pinPrompt.cancel();
    confirmation.respond(false);
    store.setState({
      isSettingsOpen: false,
      isPinVerified: false,
      addressDraft: null,
    });
  }

  async function closeSettings(): Promise<void> {
    const { addressDraft } = store.getState();
    const { pageUrl } = storage.getValues();
    const isEdited =
      addressDraft !== null &&
      unmaskPassword(addressDraft, pageUrl).trim() !== (pageUrl ?? '');
    if (!isEdited || (await confirmation.request('discardAddress'))) {
      closeOverlays();
    }
  }

  function restartInactivityTimeout(): void {
    if (store.getState().isSettingsOpen || pinPrompt.getState().step) {
      inactivityTimeout.schedule(INACTIVITY_TIMEOUT_MS);
    } else {
      inactivityTimeout.cancel();
    }
  }

  return {
    ...store,
    skipSetup: showPanel,
    closeSettings,
    closeOverlays,
    setAddressDraft: addressDraft => store.setState({ addressDraft }),
    start() {
      const values = storage.getValues();
      // Setup has no PIN prompt, so a protected tablet never shows it.
      const needsSetup =
        values.pageUrl === null &&
        !hasPin(values) &&
        values.lockMode === 'none';
      store.setState({ baseScreen: needsSetup ? 'Setup' : 'Panel' });
      watchState(storage, state => state.values.pageUrl, showPanel);
      activity.subscribe(restartInactivityTimeout);
      pinPrompt.subscribe(restartInactivityTimeout);
      store.subscribe(restartInactivityTimeout);
    },
    async openSettings() {
      if (!isPinEnforced(storage.getValues())) {
        store.setState({ isSettingsOpen: true });
      } else if (await pinPrompt.requestPin()) {
        store.setState({ isSettingsOpen: true, isPinVerified: true });
      }
    },
    closeTopOverlay() {
      if (pinPrompt.getState().step) {
        pinPrompt.cancel();
      } else if (confirmation.getState().confirmation) {
        confirmation.respond(false);
      } else if (store.getState().isSettingsOpen) {
        closeSettings();
      } else {
        return false;
      }
      return true;
    },
  };
}
