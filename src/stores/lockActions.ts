import type { LockMode } from '../types/model';
import { isProActive } from '../utils/entitlement';
import type { ConfirmationStore } from './confirmationStore';
import type { LockStore } from './lockStore';
import type { NoticeStore } from './noticeStore';
import type { PinPromptStore } from './pin/pinPromptStore';
import type { StorageStore } from './storageStore';

const LOCK_STRENGTHS: Record<LockMode, number> = {
  none: 0,
  pinning: 1,
  deviceOwner: 2,
};

/** The Lock section's commands, with the checks that guard them. */
export interface LockActions {
  chooseMode(lockMode: LockMode): Promise<void>;
  removeDeviceOwner(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  lock: LockStore;
  pinPrompt: PinPromptStore;
  confirmation: ConfirmationStore;
  notices: NoticeStore;
}

export function createLockActions({
  storage,
  lock,
  pinPrompt,
  confirmation,
  notices,
}: Dependencies): LockActions {
  return {
    async chooseMode(lockMode) {
      if (lockMode === 'deviceOwner' && !lock.getState().isDeviceOwner) {
        notices.show('deviceOwnerUnavailable');
        return;
      }
      const storedMode = storage.getValues().lockMode;
      const isWeaker = LOCK_STRENGTHS[lockMode] < LOCK_STRENGTHS[storedMode];
      if (isWeaker && !(await pinPrompt.requestPin())) {
        return;
      }
      // Checked after the prompt, during which a trial can end.
      if (lockMode !== 'none' && !isProActive(storage.getValues())) {
        return;
      }
      if (lockMode === storedMode) {
        await lock.applyLock();
      } else {
        await notices.report(storage.save({ lockMode }), {
          failure: 'saveFailed',
        });
      }
    },
    async removeDeviceOwner() {
      if (
        (await confirmation.request('removeDeviceOwner')) &&
        (await pinPrompt.requestPin())
      ) {
        await notices.report(lock.removeDeviceOwner(), {
          success: 'deviceOwnerRemoved',
          failure: 'deviceOwnerFailed',
        });
      }
    },
  };
}
