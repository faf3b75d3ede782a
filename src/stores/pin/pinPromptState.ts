import {
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  RECOVERY_CODE_LENGTH,
} from '../../constants/limits';

export type PinStep =
  | { name: 'enterPin' }
  | { name: 'enterRecoveryCode' }
  | { name: 'choosePin' }
  | { name: 'repeatPin'; newPin: string }
  | { name: 'showRecoveryCode'; newPin: string; recoveryCode: string };

export type PinPromptError =
  | 'wrongPin'
  | 'wrongRecoveryCode'
  | 'unreadablePin'
  | 'unreadableRecoveryCode'
  | 'tooShort'
  | 'mismatch'
  | 'saveFailed';

export interface PinPromptState {
  /** Null while the prompt is closed. */
  step: PinStep | null;
  digits: string;
  error: PinPromptError | null;
  isSubmitting: boolean;
}

export function getDigitLimits(step: PinStep): { min: number; max: number } {
  switch (step.name) {
    case 'enterRecoveryCode':
      return { min: RECOVERY_CODE_LENGTH, max: RECOVERY_CODE_LENGTH };
    case 'showRecoveryCode':
      return { min: 0, max: 0 };
    default:
      return { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH };
  }
}
