import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useStores } from '../../hooks/useAppContext';
import type { PageViewHandle } from '../../types/page';

interface PageViewSlotProps {
  viewId: number;
  url: string;
  isVisible: boolean;
  viewRef?: Ref<PageViewHandle>;
}

/** Connects one web view to the page store. */
export function PageViewSlot({
  viewId,
  url,
  isVisible,
  viewRef,
}: PageViewSlotProps): ReactNode {
  const { PageView } = useServices();
  const { page, navigationPolicy } = useStores();
  return (
    <View
      // Flattening this view when it becomes visible would reattach the web view.
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
      onStartShouldSetResponderCapture={() => {
        page.recordPageTouch();
        return false;
      }}
    >
      <PageView
        ref={viewRef}
        url={url}
        onEvent={event => page.handleViewEvent(viewId, event)}
        onNavigationRequest={target =>
          navigationPolicy.shouldAllowNavigation(viewId, target)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Covered rather than transparent, so that it is drawn before it is revealed.
  hidden: { pointerEvents: 'none' },
});
