import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useLayout } from '../../hooks/useLayout';
import type { PinStep } from '../../stores/pin/pinPromptState';
import { Button } from '../Button';
import { Keypad } from './Keypad';
import { PinEntryStatus } from './PinEntryStatus';

interface PinEntryProps {
  stepName: PinStep['name'];
}

export function PinEntry({ stepName }: PinEntryProps): ReactNode {
  const { pin, pinPrompt } = useStores();
  const { isShort } = useLayout();
  const isLockedOut = useStore(pin, state => state.lockoutEndsAt !== null);

  const status = <PinEntryStatus stepName={stepName} />;
  const keypad = (
    <Keypad
      isDisabled={isLockedOut}
      onDigit={pinPrompt.appendDigit}
      onDelete={pinPrompt.deleteDigit}
      onConfirm={pinPrompt.submit}
    />
  );
  const actions = (
    <View style={!isShort && styles.actions}>
      <Button
        label={strings.common.cancel}
        variant="plain"
        onPress={pinPrompt.cancel}
      />
      {stepName === 'enterPin' && (
        <Button
          label={strings.pinPrompt.forgot}
          variant="quiet"
          onPress={pinPrompt.startRecovery}
        />
      )}
    </View>
  );

  return isShort ? (
    <View style={styles.columns}>
      <View style={styles.column}>
        {status}
        {actions}
      </View>
      <View style={styles.column}>{keypad}</View>
    </View>
  ) : (
    <>
      {status}
      {keypad}
      {actions}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    marginTop: 16,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
  columns: { flexDirection: 'row', gap: 16 },
  column: { flex: 1, justifyContent: 'space-between' },
});
