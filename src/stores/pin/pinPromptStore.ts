import { createStore } from 'zustand/vanilla';
import { DOUBLE_TAP_MS } from '../../constants/limits';
import type { ReadableStore } from '../../types/store';
import { hasPin, isProActive } from '../../utils/entitlement';
import { logFailure } from '../../utils/logFailure';
import {
  getDigitLimits,
  type PinPromptState,
  type PinStep,
} from './pinPromptState';
import {
  submitPinStep,
  type PinStepDependencies,
  type PinStepResult,
} from './submitPinStep';

const CLEARED_ENTRY = { digits: '', error: null, isSubmitting: false };

export interface PinPromptStore extends ReadableStore<PinPromptState> {
  /** Resolves true after the PIN or the recovery code, or at once with no PIN. */
  requestPin(): Promise<boolean>;
  /** Sets a PIN, or changes it after asking for the current one. */
  choosePin(): Promise<void>;
  removePin(): Promise<void>;
  appendDigit(digit: string): void;
  deleteDigit(): void;
  submit(): Promise<void>;
  startRecovery(): void;
  cancel(): void;
}

export function createPinPromptStore(
  dependencies: PinStepDependencies,
): PinPromptStore {
  const { storage, pin, notices } = dependencies;
  const store = createStore<PinPromptState>(() => ({
    step: null,
    ...CLEARED_ENTRY,
  }));
  let resolvePrompt: ((isCompleted: boolean) => void) | null = null;
  /** `performance.now()` at which the last submitted step gave its result. */
  let lastResultAt = -Infinity;

  function openPrompt(step: PinStep): Promise<boolean> {
    resolvePrompt?.(false);
    return new Promise(resolve => {
      resolvePrompt = resolve;
      store.setState({ step, ...CLEARED_ENTRY });
    });
  }

  function closePrompt(isCompleted: boolean): void {
    resolvePrompt?.(isCompleted);
    resolvePrompt = null;
    store.setState({ step: null, ...CLEARED_ENTRY });
  }

  async function requestPin(): Promise<boolean> {
    return !hasPin(storage.getValues()) || openPrompt({ name: 'enterPin' });
  }

  /** Returns the current step, or null while the prompt accepts no input. */
  function getEditableStep(): PinStep | null {
    const { step, isSubmitting } = store.getState();
    return isSubmitting || pin.getState().lockoutEndsAt !== null ? null : step;
  }

  async function submit(): Promise<void> {
    const step = getEditableStep();
    const { digits } = store.getState();
    if (!step) {
      return;
    }
    if (digits.length < getDigitLimits(step).min) {
      // With no digits, this is a double tap, and the first tap's result stays.
      if (digits !== '') {
        store.setState({ error: 'tooShort' });
      }
      return;
    }
    // "I saved it" can appear where the confirm key was.
    if (
      step.name === 'showRecoveryCode' &&
      performance.now() - lastResultAt < DOUBLE_TAP_MS
    ) {
      return;
    }
    store.setState({ isSubmitting: true, error: null });
    const result = await submitPinStep(step, digits, dependencies).catch(
      (error): PinStepResult => {
        logFailure(`PIN step ${step.name}`, error);
        return { step, error: 'saveFailed' };
      },
    );
    if (store.getState().step !== step) {
      // The prompt was cancelled or replaced, so this result is not its own.
      return;
    }
    lastResultAt = performance.now();
    if (result === 'completed') {
      closePrompt(true);
    } else {
      store.setState({ ...CLEARED_ENTRY, ...result });
    }
  }

  return {
    ...store,
    requestPin,
    submit,
    cancel() {
      const { step, isSubmitting } = store.getState();
      if (step?.name === 'showRecoveryCode' && !isSubmitting) {
        // The installer may have written the code down already.
        notices.show('pinNotSet');
      }
      closePrompt(false);
    },
    async choosePin() {
      if (isProActive(storage.getValues()) && (await requestPin())) {
        await openPrompt({ name: 'choosePin' });
      }
    },
    async removePin() {
      if (await requestPin()) {
        await notices.report(pin.removePin(), {
          success: 'pinRemoved',
          failure: 'saveFailed',
        });
      }
    },
    appendDigit(digit) {
      const step = getEditableStep();
      const { digits } = store.getState();
      if (step && digits.length < getDigitLimits(step).max) {
        store.setState({ digits: digits + digit, error: null });
      }
    },
    deleteDigit() {
      if (getEditableStep()) {
        store.setState(({ digits }) => ({ digits: digits.slice(0, -1) }));
      }
    },
    startRecovery() {
      if (store.getState().step?.name === 'enterPin') {
        store.setState({
          step: { name: 'enterRecoveryCode' },
          ...CLEARED_ENTRY,
        });
      }
    },
  };
}
