import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../constants/strings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 140;

type Direction = 'previous' | 'next';

interface StepperProps<Value> {
  label: string;
  valueText: string;
  /** The value one step down, or undefined at the lower limit. */
  previous: Value | undefined;
  /** The value one step up, or undefined at the upper limit. */
  next: Value | undefined;
  onChange(value: Value): void;
}

/** Holding a button repeats its step. */
export function Stepper<Value>({
  label,
  valueText,
  previous,
  next,
  onChange,
}: StepperProps<Value>): ReactNode {
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);
  const steps = { previous, next };
  const repeatedValue = heldDirection ? steps[heldDirection] : undefined;

  useEffect(() => {
    if (repeatedValue === undefined) {
      setHeldDirection(null);
      return;
    }
    const timer = setTimeout(() => onChange(repeatedValue), REPEAT_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [repeatedValue, onChange]);

  function renderButton(direction: Direction): ReactNode {
    const value = steps[direction];
    const isNext = direction === 'next';
    return (
      <IconButton
        icon={isNext ? 'plus' : 'minus'}
        label={(isNext ? strings.common.increase : strings.common.decrease)(
          label,
        )}
        isDisabled={value === undefined}
        onPress={() => value !== undefined && onChange(value)}
        onLongPress={() => setHeldDirection(direction)}
        onPressOut={() => setHeldDirection(null)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton('previous')}
      <AppText
        variant="strong"
        isCentered
        isTabular
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {valueText}
      </AppText>
      {renderButton('next')}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 100, paddingHorizontal: 8 },
});
