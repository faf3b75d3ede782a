import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../constants/limits';

interface WakeGuardProps {
  isAwake: boolean;
}

/** Covers the page just after a wake, so that a double tap does not operate it. */
export function WakeGuard({ isAwake }: WakeGuardProps): ReactNode {
  const [isCovering, setIsCovering] = useState(false);
  if (!isAwake && !isCovering) {
    setIsCovering(true);
  }

  useEffect(() => {
    if (isAwake && isCovering) {
      const timer = setTimeout(() => setIsCovering(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isAwake, isCovering]);

  // Android would remove a view that draws nothing.
  return (
    isCovering && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
