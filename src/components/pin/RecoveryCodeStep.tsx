import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../../constants/strings';
import { colors, radii } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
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
  const { error, isSubmitting } = useStore(pinPrompt);
  const { titles, hints, errors, codeSaved } = strings.pinPrompt;
  return (
    <View style={styles.content}>
      <SheetHeader
        title={titles.showRecoveryCode}
        message={hints.showRecoveryCode}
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
  action: { flex: 1 },
});
