import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { colors, radii } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressArea } from '../PressArea';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onConfirm(): void;
}

export function Keypad({
  isDisabled,
  onDigit,
  onDelete,
  onConfirm,
}: KeypadProps): ReactNode {
  const { isShort } = useLayout();
  const keyStyle = [styles.key, isShort && styles.shortKey];
  const gapStyle = isShort ? styles.shortGap : styles.gap;

  function renderDigit(digit: string): ReactNode {
    return (
      <PressArea
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText style={styles.digit}>{digit}</AppText>
      </PressArea>
    );
  }

  return (
    <View style={gapStyle}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={[styles.row, gapStyle]}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={[styles.row, gapStyle]}>
        <PressArea
          aria-label={strings.pinPrompt.deleteDigit}
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} color="secondaryText" />
        </PressArea>
        {renderDigit('0')}
        <PressArea
          aria-label={strings.pinPrompt.confirm}
          disabled={isDisabled}
          onPress={onConfirm}
          style={[keyStyle, styles.confirmKey]}
        >
          <Icon name="arrow-right" size={28} color="onAccent" />
        </PressArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { gap: 12 },
  shortGap: { gap: 8 },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
  },
  shortKey: { height: 56 },
  digitKey: { backgroundColor: colors.raised },
  confirmKey: { backgroundColor: colors.accent },
  digit: { fontSize: 28, lineHeight: 36 },
});
