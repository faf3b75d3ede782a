import { SECOND_MS } from '../../constants/limits';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { getHostname } from '../../utils/pageUrl';
import { watchState } from '../../utils/watchState';
import type { NoticeStore } from '../noticeStore';
import type { StorageStore } from '../storageStore';
import { findView, type PageViewState } from './pageState';
import type { PageStore } from './pageStore';

/** Frames use these schemes for content that the page itself creates. */
const INLINE_SCHEME_PATTERN = /^(about|blob|data):/i;

/** Limits the reload rate of a page that submits to another host by itself. */
const RETURN_DELAY_MS = SECOND_MS;

export interface NavigationPolicy {
  start(): void;
  /** Blocks other apps' schemes and, with "Stay on this site", other hosts. */
  shouldAllowNavigation(viewId: number, url: string): boolean;
}

interface Dependencies {
  storage: StorageStore;
  page: PageStore;
  notices: NoticeStore;
  deadlines: DeadlineGroup;
}

export function createNavigationPolicy({
  storage,
  page,
  notices,
  deadlines,
}: Dependencies): NavigationPolicy {
  const returnToSite = deadlines.create(page.reload);

  /** The site is the saved address's host and the host that it redirects to. */
  function isOffSite(view: PageViewState, url: string): boolean {
    if (!storage.getValues().navigationRestricted || view.landingUrl === null) {
      return false;
    }
    const hostname = getHostname(url);
    return (
      hostname !== null &&
      hostname !== getHostname(view.url) &&
      hostname !== getHostname(view.landingUrl)
    );
  }

  /** Undoes what Android does not ask about: a form's POST and an empty window. */
  function checkVisiblePage(): void {
    const view = page.getState().visibleView;
    if (view?.currentUrl === 'about:blank') {
      returnToSite.schedule(RETURN_DELAY_MS);
    } else if (view && isOffSite(view, view.currentUrl)) {
      notices.show('navigationBlocked');
      returnToSite.schedule(RETURN_DELAY_MS);
    } else {
      returnToSite.cancel();
    }
  }

  return {
    start() {
      watchState(page, state => state.visibleView, checkVisiblePage);
      watchState(
        storage,
        state => state.values.navigationRestricted,
        checkVisiblePage,
      );
    },
    shouldAllowNavigation(viewId, url) {
      if (INLINE_SCHEME_PATTERN.test(url)) {
        return true;
      }
      const view = findView(page.getState(), viewId);
      if (!view || getHostname(url) === null) {
        return false;
      }
      if (isOffSite(view, url)) {
        notices.show('navigationBlocked');
        return false;
      }
      page.recordNavigation(view, url);
      return true;
    },
  };
}
