import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import type { PageViewProps } from '../../src/types/page';
import type { FakeNetwork } from '../network.fake';
import { useLatest } from '../useLatest';
import { loadFramePage, type FramePage } from './loadFramePage';

type PageViewFault = 'crash' | 'renderError';

export interface BrowserPageViews {
  PageView: ComponentType<PageViewProps>;
  /** Affects the views that are mounted now. */
  injectFault(fault: PageViewFault): void;
}

/** Shows the page in an iframe. */
export function createBrowserPageViews(network: FakeNetwork): BrowserPageViews {
  const faultListeners = new Set<(fault: PageViewFault) => void>();

  function PageView({ ref, ...props }: PageViewProps): ReactElement | null {
    const [url] = useState(props.url);
    const [fault, setFault] = useState<PageViewFault | null>(null);
    const latestProps = useLatest(props);
    const frameRef = useRef<HTMLIFrameElement>(null);
    const pageRef = useRef<FramePage>(null);

    useEffect(() => {
      if (!frameRef.current) {
        return undefined;
      }
      pageRef.current = loadFramePage(frameRef.current, network, {
        url,
        onEvent: event => latestProps.current.onEvent(event),
        onNavigationRequest: linkUrl =>
          latestProps.current.onNavigationRequest(linkUrl),
      });
      return pageRef.current.close;
    }, [latestProps, url]);

    useEffect(() => {
      function handleFault(newFault: PageViewFault): void {
        pageRef.current?.close();
        setFault(newFault);
        if (newFault === 'crash') {
          latestProps.current.onEvent({ type: 'crashed' });
        }
      }
      faultListeners.add(handleFault);
      return () => {
        faultListeners.delete(handleFault);
      };
    }, [latestProps]);

    useImperativeHandle(
      ref,
      () => ({
        goBack: () => pageRef.current?.goBack(),
        forwardTap: (x, y) => pageRef.current?.forwardTap(x, y),
      }),
      [],
    );

    if (fault === 'renderError') {
      throw new Error('Render error injected by the preview controls');
    }
    if (fault === 'crash') {
      return null;
    }
    return (
      <iframe
        ref={frameRef}
        className="page-view"
        title="Page"
        allow="autoplay"
        sandbox="allow-forms allow-modals allow-same-origin allow-scripts"
      />
    );
  }

  return {
    PageView,
    injectFault: fault => [...faultListeners].forEach(notify => notify(fault)),
  };
}
