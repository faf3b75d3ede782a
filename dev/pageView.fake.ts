import type {
  PageFailureCause,
  PageViewEvent,
  PageViewHandle,
  PageViewProps,
} from '../src/types/page';
import type { FakeNetwork } from './network.fake';
import type { FakeProcess } from './process.fake';

/** An HTTP status, a failure, or `hang` for a load that reports nothing. */
export type SiteResponse = number | PageFailureCause | 'hang';

export interface FakePageView extends PageViewHandle {
  /** The address that the view was mounted with. */
  url: string;
  goBackCount: number;
  lastForwardedTap: { x: number; y: number } | null;
  emit(event: PageViewEvent): void;
  /** Follows a link. Returns false when the app cancels the navigation. */
  followLink(url: string): boolean;
  unmount(): void;
}

export interface FakePageViews {
  /** How every site answers. Without a network, every load fails instead. */
  siteResponse: SiteResponse;
  /** Replaces `siteResponse` for single addresses. */
  responsesByUrl: Record<string, SiteResponse>;
  loadDelayMs: number;
  /** Views mounted so far. Each load of the app mounts one. */
  mountCount: number;
  /** Oldest first. */
  getMountedViews(): FakePageView[];
  /** Throws when no view is mounted. */
  getNewestView(): FakePageView;
  crashRenderer(): void;
  /** Mounts a view without React. The PageView component calls it too. */
  mountView(props: Omit<PageViewProps, 'ref'>): FakePageView;
  attachProcess(appProcess: FakeProcess): void;
}

function getLoadEvents(url: string, response: SiteResponse): PageViewEvent[] {
  if (response === 'hang') {
    return [];
  }
  if (typeof response === 'string') {
    return [{ type: 'failed', cause: response }];
  }
  return [
    { type: 'committed', url },
    { type: 'loaded', httpErrorStatus: response >= 400 ? response : null },
  ];
}

export function createFakePageViews(network: FakeNetwork): FakePageViews {
  const views = new Set<FakePageView>();
  let appProcess: FakeProcess;

  function loadUrl(view: FakePageView, url: string): void {
    appProcess.run(() => {
      const response = network.getStatus().isConnected
        ? fake.responsesByUrl[url] ?? fake.siteResponse
        : 'noNetwork';
      getLoadEvents(url, response).forEach(view.emit);
    }, fake.loadDelayMs);
  }

  const fake: FakePageViews = {
    siteResponse: 200,
    responsesByUrl: {},
    loadDelayMs: 0,
    mountCount: 0,

    getMountedViews: () => [...views],

    getNewestView() {
      const view = [...views].at(-1);
      if (!view) {
        throw new Error('No page view is mounted');
      }
      return view;
    },

    crashRenderer() {
      [...views].forEach(view => view.emit({ type: 'crashed' }));
    },

    mountView({ url, onEvent, onNavigationRequest }) {
      const view: FakePageView = {
        url,
        goBackCount: 0,
        lastForwardedTap: null,
        goBack() {
          view.goBackCount += 1;
        },
        forwardTap(x, y) {
          view.lastForwardedTap = { x, y };
        },
        emit(event) {
          if (views.has(view)) {
            onEvent(event);
          }
        },
        followLink(linkUrl) {
          const isAllowed = views.has(view) && onNavigationRequest(linkUrl);
          if (isAllowed) {
            loadUrl(view, linkUrl);
          }
          return isAllowed;
        },
        unmount: () => unregister(),
      };
      const unregister = appProcess.register(views, view);
      fake.mountCount += 1;
      loadUrl(view, url);
      return view;
    },

    attachProcess(newProcess) {
      appProcess = newProcess;
    },
  };
  return fake;
}
