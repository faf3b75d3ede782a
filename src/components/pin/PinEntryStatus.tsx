import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_PIN_LENGTH, RECOVERY_CODE_LENGTH } from '../../constants/limits';
import { strings } from '../../constants/strings';
import type { ColorName } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useLayout } from '../../hooks/useLayout';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import type { PinStep } from '../../stores/pin/pinPromptState';
import { groupCharacters } from '../../utils/groupCharacters';
import { AppText } from '../AppText';
import { PinDots } from './PinDots';

interface PinEntryStatusProps {
  stepName: PinStep['name'];
}

/** The keypad's title, the digits entered so far, and a hint or an error. */
export function PinEntryStatus({ stepName }: PinEntryStatusProps): ReactNode {
  const { pin, pinPrompt, screen } = useStores();
  const { isShort } = useLayout();
  const { digits, error } = useStore(pinPrompt);
  const isSettingsOpen = useStore(screen, state => state.isSettingsOpen);
  const lockoutSeconds = useSecondsUntil(
    useStore(pin, state => state.lockoutEndsAt),
  );

  function getMessage(): [text: string, color: ColorName] {
    if (lockoutSeconds !== null) {
      return [
        strings.pinPrompt.lockout(Math.max(lockoutSeconds, 1)),
        'warning',
      ];
    }
    if (error) {
      return [strings.pinPrompt.errors[error], 'danger'];
    }
    return stepName === 'enterPin' && isSettingsOpen
      ? [strings.pinPrompt.currentPinHint, 'secondaryText']
      : [strings.pinPrompt.hints[stepName], 'secondaryText'];
  }

  const [message, messageColor] = getMessage();
  return (
    <View>
      <AppText variant="heading" role="heading" isCentered>
        {strings.pinPrompt.titles[stepName]}
      </AppText>
      <View style={styles.digits}>
        {stepName === 'enterRecoveryCode' ? (
          <AppText variant="code" isCentered style={!isShort && styles.code}>
            {groupCharacters(digits.padEnd(RECOVERY_CODE_LENGTH, '·'))}
          </AppText>
        ) : (
          <PinDots
            digitCount={digits.length}
            minDigitCount={MIN_PIN_LENGTH}
            hasError={error !== null}
          />
        )}
      </View>
      <AppText
        color={messageColor}
        accessibilityLiveRegion="polite"
        isCentered
        isTabular
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { minHeight: 52, justifyContent: 'center' },
  code: { fontSize: 24, lineHeight: 32 },
  message: { minHeight: 22, marginBottom: 14 },
});
