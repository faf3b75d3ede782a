import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageViewProps } from '../src/types/page';
import type { FakePageView, FakePageViews } from './pageView.fake';
import type { FakeProcess } from './process.fake';
import { useLatest } from './useLatest';

export const PAGE_VIEW_TEST_ID = 'page-view';

/** An empty view whose loads `pageViews` answers. */
export function createFakePageViewComponent(
  appProcess: FakeProcess,
  pageViews: FakePageViews,
): ComponentType<PageViewProps> {
  return function PageView({ ref, ...props }: PageViewProps): ReactElement {
    const [url] = useState(props.url);
    const latestProps = useLatest(props);
    const viewRef = useRef<FakePageView>(null);

    useLayoutEffect(() => {
      if (!appProcess.isAlive()) {
        return undefined;
      }
      viewRef.current = pageViews.mountView({
        url,
        onEvent: event => latestProps.current.onEvent(event),
        onNavigationRequest: linkUrl =>
          latestProps.current.onNavigationRequest(linkUrl),
      });
      return viewRef.current.unmount;
    }, [latestProps, url]);

    useImperativeHandle(
      ref,
      () => ({
        goBack: () => viewRef.current?.goBack(),
        forwardTap: (x, y) => viewRef.current?.forwardTap(x, y),
      }),
      [],
    );

    return <View testID={PAGE_VIEW_TEST_ID} style={StyleSheet.absoluteFill} />;
  };
}
