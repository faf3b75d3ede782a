import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CornerHotspot } from '../components/CornerHotspot';
import { OfflineBanner } from '../components/panel/OfflineBanner';
import { PagePlaceholder } from '../components/panel/PagePlaceholder';
import { PageViewStack } from '../components/panel/PageViewStack';
import { WakeGuard } from '../components/panel/WakeGuard';
import { useStores } from '../hooks/useAppContext';
import type { PageViewHandle } from '../types/page';

interface PanelScreenProps {
  visibleViewRef: RefObject<PageViewHandle | null>;
}

export function PanelScreen({ visibleViewRef }: PanelScreenProps): ReactNode {
  const { page, screen, standby } = useStores();
  const hasFrame = useStore(page, state => state.visibleView !== null);
  const isLoading = useStore(page, state => state.pendingView !== null);
  const failure = useStore(page, state => state.failure);
  // Under the standby clock, a countdown or a spinner would render unseen.
  const isAwake = useStore(standby, state => !state.isAsleep);

  function forwardTap(x: number, y: number): void {
    page.recordPageTouch();
    visibleViewRef.current?.forwardTap(x, y);
  }

  return (
    <View style={styles.screen}>
      <PageViewStack visibleViewRef={visibleViewRef} />
      {isAwake && !hasFrame && <PagePlaceholder />}
      {isAwake && failure && (
        <OfflineBanner
          retryAt={isLoading ? null : failure.retryAt}
          onRetry={page.reload}
        />
      )}
      <CornerHotspot onHold={screen.openSettings} onTap={forwardTap} />
      <WakeGuard isAwake={isAwake} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
