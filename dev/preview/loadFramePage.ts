import { createTapScript } from '../../src/services/pageView/createTapScript';
import type {
  PageFailureCause,
  PageViewHandle,
  PageViewProps,
} from '../../src/types/page';
import type { FakeNetwork } from '../network.fake';
import { PROBE_PATH, type ProbeResult } from '../previewProtocol';
import { injectScript, observeFrameDocument } from './frameDocument';

const FRAMING_NOTICE_URL = `data:text/html;charset=utf-8,${encodeURIComponent(
  '<body style="display:grid;place-items:center;height:100vh;margin:0;font:20px sans-serif;text-align:center">' +
    '<p>This site does not allow the preview to embed it.<br>A tablet shows it normally.',
)}`;

export interface FramePage extends PageViewHandle {
  close(): void;
}

async function requestProbe(
  url: string,
  signal: AbortSignal,
): Promise<ProbeResult> {
  try {
    const init = { method: 'POST', body: url, signal };
    return await (await fetch(PROBE_PATH, init)).json();
  } catch {
    return { type: 'failure', cause: 'refused' };
  }
}

/** Loads `url` in `frame` and reports the events that a web view would. */
export function loadFramePage(
  frame: HTMLIFrameElement,
  network: FakeNetwork,
  { url, onEvent, onNavigationRequest }: Omit<PageViewProps, 'ref'>,
): FramePage {
  const abortController = new AbortController();
  const { signal } = abortController;
  // The iframe's own history is shared with the browser tab, so it is not used.
  let visitedUrls: string[] = [];
  let hasContent = false;
  let pendingStatus: number | null = null;

  function failPage(cause: PageFailureCause): void {
    hasContent = false;
    frame.contentWindow?.location.replace('about:blank');
    onEvent({ type: 'failed', cause });
  }

  async function navigateTo(urls: string[]): Promise<void> {
    const targetUrl = urls[urls.length - 1];
    const result: ProbeResult = await (network.getStatus().isConnected
      ? requestProbe(targetUrl, signal)
      : { type: 'failure', cause: 'noNetwork' });
    if (signal.aborted) {
      return;
    }
    if (result.type === 'failure') {
      failPage(result.cause);
    } else if (!result.redirectUrl || onNavigationRequest(result.redirectUrl)) {
      visitedUrls = urls;
      hasContent = true;
      pendingStatus = result.status;
      frame.contentWindow?.location.replace(
        result.isFramingAllowed ? targetUrl : FRAMING_NOTICE_URL,
      );
      onEvent({ type: 'committed', url: result.redirectUrl ?? targetUrl });
    }
  }

  function followLink(linkUrl: string): void {
    if (onNavigationRequest(linkUrl)) {
      navigateTo([...visitedUrls, linkUrl]);
    }
  }

  function handleLoad(): void {
    if (!hasContent) {
      return;
    }
    // Null for a page of another origin.
    const frameDocument = frame.contentDocument;
    if (frameDocument) {
      observeFrameDocument(frame, frameDocument, {
        onLinkClick: followLink,
        onInput: () => onEvent({ type: 'typed' }),
      });
      const isOwnNavigation = pendingStatus === null;
      if (isOwnNavigation) {
        visitedUrls = [...visitedUrls, frameDocument.URL];
        onEvent({ type: 'committed', url: frameDocument.URL });
      }
    }
    const status = pendingStatus ?? 200;
    pendingStatus = null;
    onEvent({ type: 'loaded', httpErrorStatus: status >= 400 ? status : null });
  }

  frame.addEventListener('load', handleLoad, { signal });
  navigateTo([url]);

  return {
    goBack() {
      if (visitedUrls.length > 1) {
        navigateTo(visitedUrls.slice(0, -1));
      }
    },
    forwardTap(x, y) {
      if (frame.contentDocument) {
        // The same script that the Android web view runs.
        injectScript(frame.contentDocument, createTapScript(x, y));
      }
    },
    close: () => abortController.abort(),
  };
}
