import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_HOLD_MS } from '../constants/limits';
import { strings } from '../constants/strings';

const SIZE_DP = 48;
const MAX_DRIFT_DP = 48;
const MAX_TAP_MS = 500;

interface Press {
  x: number;
  y: number;
  startedAt: number;
  holdTimer: ReturnType<typeof setTimeout>;
}

interface CornerHotspotProps {
  onHold(): void;
  /** A short tap, at `x`, `y` dp from the window's top-left corner. */
  onTap?(x: number, y: number): void;
  /** The end of any touch, whatever its length or drift. */
  onRelease?(): void;
}

/** Uses the responder system: Pressable cancels a long press after 10 dp of drift. */
export function CornerHotspot({
  onHold,
  onTap,
  onRelease,
}: CornerHotspotProps): ReactNode {
  const { top, left } = useSafeAreaInsets();
  const pressRef = useRef<Press | null>(null);

  function endPress(): void {
    clearTimeout(pressRef.current?.holdTimer);
    pressRef.current = null;
  }

  useEffect(() => endPress, []);

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    endPress();
    pressRef.current = {
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      startedAt: performance.now(),
      holdTimer: setTimeout(onHold, CORNER_HOLD_MS),
    };
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const press = pressRef.current;
    if (
      press &&
      Math.hypot(nativeEvent.pageX - press.x, nativeEvent.pageY - press.y) >
        MAX_DRIFT_DP
    ) {
      endPress();
    }
  }

  function handleRelease(): void {
    const press = pressRef.current;
    endPress();
    if (press && performance.now() - press.startedAt <= MAX_TAP_MS) {
      onTap?.(press.x, press.y);
    }
    onRelease?.();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={strings.panel.hotspot}
      style={[styles.hotspot, { top, left }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={endPress}
    />
  );
}

const styles = StyleSheet.create({
  hotspot: { position: 'absolute', width: SIZE_DP, height: SIZE_DP },
});
