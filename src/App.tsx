import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { colors } from './constants/theme';
import { AppContext, type AppContextValue } from './hooks/useAppContext';
import { RootScreen } from './screens/RootScreen';

/** The system bars are hidden, so the first render need not wait for insets. */
const INITIAL_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ services, stores }: AppContextValue): ReactNode {
  const context = useMemo(() => ({ services, stores }), [services, stores]);

  useEffect(() => services.display.keepScreenOn(), [services]);

  /** Observes every touch without becoming its responder. */
  function recordTouch(): boolean {
    stores.activity.recordInteraction();
    return false;
  }

  /** Remounting only the Panel avoids an overlay that would throw again. */
  function returnToPanel(): void {
    stores.screen.closeOverlays();
    stores.standby.wake();
  }

  return (
    <AppContext value={context}>
      <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
        <View
          testID="app"
          style={styles.app}
          onStartShouldSetResponderCapture={recordTouch}
        >
          <ErrorBoundary onError={returnToPanel}>
            <RootScreen />
          </ErrorBoundary>
        </View>
      </SafeAreaProvider>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
