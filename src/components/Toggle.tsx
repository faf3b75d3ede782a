import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { PressArea } from './PressArea';

const THUMB_TRAVEL_DP = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({
  label,
  isOn,
  isDisabled = false,
  onChange,
}: ToggleProps): ReactNode {
  const thumbOffset = isOn ? THUMB_TRAVEL_DP : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.spring(translateX, {
      toValue: thumbOffset,
      speed: 24,
      bounciness: 4,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset]);

  return (
    <PressArea
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, { transform: [{ translateX }] }]}
        />
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    marginVertical: -4,
    justifyContent: 'center',
  },
  track: {
    width: 52,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
