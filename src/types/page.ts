import type { Ref } from 'react';

export type PageFailureCause =
  | 'noNetwork'
  | 'nameNotFound'
  | 'refused'
  | 'timeout'
  | 'certificate'
  | 'crash'
  | 'unknown';

/** A view reports its first load and each later navigation of its page. */
export type PageViewEvent =
  /** The main frame has a new document, or a new route, at `url`. */
  | { type: 'committed'; url: string }
  /** `httpErrorStatus` is the 4xx or 5xx status, or null for any other response. */
  | { type: 'loaded'; httpErrorStatus: number | null }
  /** The view has no content any more. */
  | { type: 'failed'; cause: PageFailureCause }
  /** The renderer process is gone, and every mounted view is unusable. */
  | { type: 'crashed' }
  /** Text was entered in the page. The keyboard produces no touch events. */
  | { type: 'typed' };

export interface PageViewHandle {
  /** Goes back in the page's history, and does nothing at its start. */
  goBack(): void;
  /** Clicks the element at `x`, `y`: dp from the view's top-left corner. */
  forwardTap(x: number, y: number): void;
}

/** A view fills its parent and loads `url` once. A new load mounts a new view. */
export interface PageViewProps {
  ref?: Ref<PageViewHandle>;
  url: string;
  onEvent(event: PageViewEvent): void;
  /** Called for links and redirects of any scheme. False cancels the navigation. */
  onNavigationRequest(url: string): boolean;
}
