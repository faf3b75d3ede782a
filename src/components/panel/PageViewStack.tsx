import { useEffect, type ReactNode, type Ref } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../../hooks/useAppContext';
import type { PageViewState } from '../../stores/page/pageState';
import type { PageViewHandle } from '../../types/page';
import { PageViewSlot } from './PageViewSlot';

interface PageViewStackProps {
  visibleViewRef: Ref<PageViewHandle>;
}

/** Omits the fields that change as the page navigates, so that they render nothing. */
function selectIdentity(
  view: PageViewState | null,
): { id: number; url: string } | null {
  return view && { id: view.id, url: view.url };
}

/** The visible web view, above the hidden one that is loading. */
export function PageViewStack({
  visibleViewRef,
}: PageViewStackProps): ReactNode {
  const { page } = useStores();
  const pending = useStore(
    page,
    useShallow(state => selectIdentity(state.pendingView)),
  );
  const visible = useStore(
    page,
    useShallow(state => selectIdentity(state.visibleView)),
  );

  useEffect(() => page.handlePanelMount(), [page]);

  // One keyed list, so that a pending view stays mounted when it becomes visible.
  return [pending, visible].map(
    view =>
      view && (
        <PageViewSlot
          key={view.id}
          viewId={view.id}
          url={view.url}
          isVisible={view === visible}
          viewRef={view === visible ? visibleViewRef : undefined}
        />
      ),
  );
}
