import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii } from '../constants/theme';
import { useEntrance } from '../hooks/useEntrance';

interface FloatingPillProps {
  /** Distance from the bottom of the screen, in dp. */
  bottom: number;
  children: ReactNode;
}

export function FloatingPill({
  bottom,
  children,
}: FloatingPillProps): ReactNode {
  const insets = useSafeAreaInsets();
  const progress = useEntrance(motion.slideMs);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [24, 0],
  });
  return (
    <View style={[styles.anchor, { bottom: bottom + insets.bottom }]}>
      <Animated.View
        style={[
          styles.pill,
          { opacity: progress, transform: [{ translateY }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    minHeight: 60,
    paddingHorizontal: 22,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.pillBorder,
    backgroundColor: colors.pill,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
});
