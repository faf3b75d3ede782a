import { isSameResource } from './isSameResource';

interface HttpErrorResponse {
  url: string;
  status: number;
  committedUrl: string | null;
  hasFinished: boolean;
}

/** Pairs `onHttpError` with its document. Other responses have no event. */
export interface HttpErrorTracker {
  recordResponse(url: string, status: number): void;
  recordCommit(url: string): void;
  recordFinish(): void;
  /** True between the error response for `url` and the commit of its document. */
  isAwaitingCommit(url: string): boolean;
  hasFinished(): boolean;
  /** The 4xx or 5xx status of the latest document, or null. */
  getStatus(): number | null;
}

function isDocumentOf(response: HttpErrorResponse, url: string): boolean {
  const isFragmentNavigation =
    url.includes('#') && url !== response.committedUrl;
  const isReload =
    response.committedUrl !== null &&
    response.hasFinished &&
    !isFragmentNavigation;
  return isSameResource(response.url, url) && !isReload;
}

export function createHttpErrorTracker(): HttpErrorTracker {
  let response: HttpErrorResponse | null = null;

  return {
    recordResponse(url, status) {
      response = { url, status, committedUrl: null, hasFinished: false };
    },
    recordCommit(url) {
      response =
        response && isDocumentOf(response, url)
          ? { ...response, committedUrl: url }
          : null;
    },
    recordFinish() {
      response = response && { ...response, hasFinished: true };
    },
    isAwaitingCommit: url =>
      response !== null &&
      response.committedUrl === null &&
      isSameResource(response.url, url),
    hasFinished: () => response?.hasFinished ?? false,
    getStatus: () => response?.status ?? null,
  };
}
