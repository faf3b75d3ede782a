import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { colors, radii } from '../../constants/theme';

const SHAKE_OFFSETS_DP = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  digitCount: number;
  minDigitCount: number;
  hasError: boolean;
}

export function PinDots({
  digitCount,
  minDigitCount,
  hasError,
}: PinDotsProps): ReactNode {
  const [translateX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (hasError) {
      Animated.sequence(
        SHAKE_OFFSETS_DP.map(toValue =>
          Animated.timing(translateX, {
            toValue,
            duration: SHAKE_STEP_MS,
            useNativeDriver: true,
          }),
        ),
      ).start();
    }
  }, [translateX, hasError]);

  return (
    <Animated.View
      accessible
      aria-label={strings.pinPrompt.digitCount(digitCount)}
      style={[styles.dots, { transform: [{ translateX }] }]}
    >
      {Array.from(
        { length: Math.max(digitCount, minDigitCount) },
        (_, index) => (
          <View key={index} style={styles.cell}>
            <View
              style={[
                styles.dot,
                index < digitCount && styles.filled,
                hasError && styles.error,
              ]}
            />
          </View>
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center' },
  cell: { width: 32, flexShrink: 1, alignItems: 'center' },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.placeholder,
  },
  filled: { borderColor: colors.text, backgroundColor: colors.text },
  error: { borderColor: colors.danger },
});
