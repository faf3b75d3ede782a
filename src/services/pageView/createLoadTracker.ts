import type { PageFailureCause, PageViewEvent } from '../../types/page';
import { createEventQueue, SETTLE_DELAY_MS } from './createEventQueue';
import { createHttpErrorTracker } from './createHttpErrorTracker';
import { getFailureCause, isCancellation } from './getFailureCause';
import { isSameResource } from './isSameResource';

/** Turns the library's events for one web view into `PageViewEvent`s. */
export interface LoadTracker {
  /** `onLoadStart`: a document, a route or the browser's error page committed. */
  handleCommit(url: string, isLoading: boolean): void;
  /** `onLoad`: a load succeeded, failed or was aborted. */
  handleFinish(url: string): void;
  handleFullProgress(): void;
  handleHttpError(url: string, status: number): void;
  handleError(url: string, description: string): void;
  handleSubresourceCertificateError(url: string): void;
  handleCrash(): void;
  getHttpErrorStatus(): number | null;
  clearTimers(): void;
}

/** A request that ended without a document. */
interface Cancellation {
  url: string;
  cause: PageFailureCause;
  time: number;
}

type LoadState =
  | { phase: 'empty' | 'finished' }
  | { phase: 'committed'; url: string; isLoadReported: boolean }
  /**
   * A commit directly after a cancellation of the same URL. It is the error
   * page or a second attempt, and only a second attempt gets `onLoad`.
   */
  | { phase: 'unconfirmed'; url: string; cause: PageFailureCause };

export function createLoadTracker(
  onEvent: (event: PageViewEvent) => void,
): LoadTracker {
  const httpErrors = createHttpErrorTracker();
  let state: LoadState = { phase: 'empty' };
  let cancellation: Cancellation | null = null;
  let hasReportedCommit = false;
  let hasLoaded = false;
  const queue = createEventQueue(event => {
    hasReportedCommit = true;
    onEvent(event);
  });

  function recordCancellation(url: string, cause: PageFailureCause): void {
    cancellation = { url, cause, time: performance.now() };
  }

  function getRecentCancellation(url: string): Cancellation | null {
    return cancellation &&
      performance.now() - cancellation.time <= SETTLE_DELAY_MS &&
      isSameResource(cancellation.url, url)
      ? cancellation
      : null;
  }

  function scheduleLoaded(): void {
    hasLoaded = true;
    queue.schedule({ type: 'loaded', httpErrorStatus: httpErrors.getStatus() });
  }

  function handleCommit(url: string, isLoading: boolean): void {
    const isErrorResponse = httpErrors.isAwaitingCommit(url);
    const cancelled = isErrorResponse ? null : getRecentCancellation(url);
    const isReportedByFinish = isErrorResponse && httpErrors.hasFinished();
    httpErrors.recordCommit(url);
    queue.cancel('failed');
    cancellation = null;
    if (cancelled) {
      state = { phase: 'unconfirmed', url, cause: cancelled.cause };
      if (!isLoading) {
        handleFullProgress();
      }
    } else if (!isReportedByFinish) {
      state = { phase: 'committed', url, isLoadReported: false };
      queue.schedule({ type: 'committed', url });
    }
  }

  function handleFinish(url: string): void {
    const isCurrentUrl = 'url' in state && isSameResource(state.url, url);
    // An error response with an empty body finishes before it commits.
    const isEmptyErrorResponse = httpErrors.isAwaitingCommit(url);
    if (!isCurrentUrl && !isEmptyErrorResponse) {
      recordCancellation(url, getRecentCancellation(url)?.cause ?? 'unknown');
      return;
    }
    queue.cancel('failed');
    if (state.phase !== 'committed' || isEmptyErrorResponse) {
      queue.schedule({ type: 'committed', url });
      scheduleLoaded();
    } else if (!state.isLoadReported) {
      scheduleLoaded();
    }
    httpErrors.recordFinish();
    state = { phase: 'finished' };
  }

  function handleFullProgress(): void {
    if (state.phase === 'unconfirmed') {
      queue.schedule({ type: 'failed', cause: state.cause });
    } else if (state.phase === 'committed' && !hasLoaded) {
      // Android omits `onLoad` when the route changes just as the load ends.
      state = { ...state, isLoadReported: true };
      scheduleLoaded();
    }
  }

  function handleError(url: string, description: string): void {
    const cause = getFailureCause(description);
    if (hasReportedCommit && isCancellation(description)) {
      // The library also takes the page's request for its own URL for a load.
      queue.cancel('loaded');
      recordCancellation(url, cause);
    } else {
      queue.end({ type: 'failed', cause });
    }
  }

  function handleSubresourceCertificateError(url: string): void {
    recordCancellation(url, 'certificate');
    // An empty view has no subresources. The library misreports the main frame
    // when a redirect or credentials make the failing URL differ from the view's.
    if (state.phase === 'empty') {
      queue.schedule({ type: 'failed', cause: 'certificate' });
    }
  }

  return {
    handleCommit,
    handleFinish,
    handleFullProgress,
    handleHttpError: httpErrors.recordResponse,
    handleError,
    handleSubresourceCertificateError,
    handleCrash: () => queue.end({ type: 'crashed' }),
    getHttpErrorStatus: httpErrors.getStatus,
    clearTimers: queue.clear,
  };
}
