import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useAppContext';
import { useLastPresent } from '../../hooks/useLastPresent';
import { Sheet } from '../Sheet';
import { PinEntry } from './PinEntry';
import { RecoveryCodeStep } from './RecoveryCodeStep';

export function PinPrompt(): ReactNode {
  const { pinPrompt } = useStores();
  const openStep = useStore(pinPrompt, state => state.step);
  const step = useLastPresent(openStep);
  if (step === null) {
    return null;
  }
  return (
    <Sheet isOpen={openStep !== null} onDismiss={pinPrompt.cancel}>
      {step.name === 'showRecoveryCode' ? (
        <RecoveryCodeStep recoveryCode={step.recoveryCode} />
      ) : (
        <PinEntry stepName={step.name} />
      )}
    </Sheet>
  );
}
