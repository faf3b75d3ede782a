import { RECOVERY_CODE_LENGTH } from '../../constants/limits';
import type { SecureRandom } from '../../types/services';
import { hasPin } from '../../utils/entitlement';
import { generateRandomString } from '../../utils/generateRandomString';
import type { NoticeStore } from '../noticeStore';
import type { StorageStore } from '../storageStore';
import type { PinPromptError, PinStep } from './pinPromptState';
import type { PinStore, VerificationResult } from './pinStore';

export interface PinStepDependencies {
  storage: StorageStore;
  pin: PinStore;
  notices: NoticeStore;
  random: SecureRandom;
}

export type PinStepResult =
  | 'completed'
  | { step: PinStep; error: PinPromptError | null };

type ErrorsByResult = Record<
  Exclude<VerificationResult, 'correct'>,
  PinPromptError | null
>;

const PIN_ERRORS: ErrorsByResult = {
  wrong: 'wrongPin',
  unreadable: 'unreadablePin',
  lockedOut: null,
};

const RECOVERY_CODE_ERRORS: ErrorsByResult = {
  wrong: 'wrongRecoveryCode',
  unreadable: 'unreadableRecoveryCode',
  lockedOut: null,
};

/** Acts on the digits of one step. Rejects when a change cannot be stored. */
export async function submitPinStep(
  step: PinStep,
  digits: string,
  { storage, pin, notices, random }: PinStepDependencies,
): Promise<PinStepResult> {
  switch (step.name) {
    case 'enterPin': {
      const result = await pin.verifyPin(digits);
      return result === 'correct'
        ? 'completed'
        : { step, error: PIN_ERRORS[result] };
    }
    case 'enterRecoveryCode': {
      const result = await pin.verifyRecoveryCode(digits);
      if (result !== 'correct') {
        return { step, error: RECOVERY_CODE_ERRORS[result] };
      }
      // The code is correct, so it grants access even if the removal fails.
      await notices.report(pin.removePin(), {
        success: 'pinRemoved',
        failure: 'saveFailed',
      });
      return 'completed';
    }
    case 'choosePin':
      return { step: { name: 'repeatPin', newPin: digits }, error: null };
    case 'repeatPin': {
      if (digits !== step.newPin) {
        return { step: { name: 'choosePin' }, error: 'mismatch' };
      }
      if (hasPin(storage.getValues())) {
        await pin.replacePin(digits);
        notices.show('pinChanged');
        return 'completed';
      }
      const recoveryCode = generateRandomString(
        random,
        '0123456789',
        RECOVERY_CODE_LENGTH,
      );
      return {
        step: { name: 'showRecoveryCode', newPin: digits, recoveryCode },
        error: null,
      };
    }
    case 'showRecoveryCode':
      await pin.enablePin(step.newPin, step.recoveryCode);
      notices.show('pinSet');
      return 'completed';
  }
}
