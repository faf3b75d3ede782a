import { useEffect, type RefObject } from 'react';
import type { PageViewHandle } from '../types/page';
import { useServices, useStores } from './useAppContext';

/** Back undoes whatever is on top: standby, a sheet, Settings, then the page's history. */
export function useBackButton(
  visibleViewRef: RefObject<PageViewHandle | null>,
): void {
  const { backButton } = useServices();
  const { page, screen, standby } = useStores();

  useEffect(
    () =>
      backButton.subscribe(() => {
        if (standby.getState().isAsleep) {
          standby.wake();
        } else if (!screen.closeTopOverlay()) {
          page.recordPageTouch();
          visibleViewRef.current?.goBack();
        }
      }),
    [backButton, page, screen, standby, visibleViewRef],
  );
}
