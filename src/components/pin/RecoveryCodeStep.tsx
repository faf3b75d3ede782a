import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../../constants/strings';
import { colors, radii } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useLayout } from '../../hooks/useLayout';
import { groupCharacters } from '../../utils/groupCharacters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SheetHeader } from '../SheetHeader';

interface RecoveryCodeStepProps {
  recoveryCode: string;
}

export function RecoveryCodeStep({
  recoveryCode,
}: RecoveryCodeStepProps): ReactNode {
  const { pinPrompt } = useStores();
  const { isShort } = useLayout();
  const { error, isSubmitting } = useStore(pinPrompt);
  const { titles, hints, errors, codeSaved } = strings.pinPrompt;
  return (
    <View style={styles.content}>
      <SheetHeader
        title={titles.showRecoveryCode}
        message={isShort ? undefined : hints.showRecoveryCode}
      />
      <View style={styles.codeFrame}>
        <AppText variant="code" isCentered style={styles.code}>
          {groupCharacters(recoveryCode)}
        </AppText>
      </View>
      {error && (
        <AppText color="danger" role="alert" isCentered>
          {errors[error]}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label={codeSaved}
          variant="primary"
          isLarge
          isDisabled={isSubmitting}
          style={styles.action}
          onPress={pinPrompt.submit}
        />
        <Button
          label={strings.common.cancel}
          isLarge
          style={styles.action}
          onPress={pinPrompt.cancel}
        />
      </View>
      {/* Keeps the buttons away from a second tap on the keypad's confirm key. */}
      {isShort && (
        <AppText color="secondaryText" isCentered style={styles.bottomHint}>
          {hints.showRecoveryCode}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  codeFrame: {
    paddingVertical: 18,
    marginBottom: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  code: { fontSize: 28, lineHeight: 36 },
  actions: { flexDirection: 'row-reverse', gap: 12 },
  bottomHint: { minHeight: 46 },
  action: { flex: 1 },
});
