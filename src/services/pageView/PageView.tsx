import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { colors } from '../../constants/theme';
import type { PageViewProps } from '../../types/page';
import { createEmptyResponseScript } from './createEmptyResponseScript';
import { createLoadTracker } from './createLoadTracker';
import { createTapScript } from './createTapScript';
import { TYPED_MESSAGE, TYPING_SCRIPT } from './typingScript';

/** The patch in patches/ covers the restrictions that have no prop. */
const KIOSK_PROPS = {
  // The library passes a URL outside this list to another app.
  originWhitelist: ['*'],
  // New-window links open in place.
  setSupportMultipleWindows: false,
  // The text selection menu can start a browser or the share sheet.
  menuItems: [],
  // Native full screen covers the corner hotspot.
  allowsFullscreenVideo: false,
  mediaPlaybackRequiresUserAction: false,
  geolocationEnabled: false,
  paymentRequestEnabled: false,
  overScrollMode: 'never',
  // The early injection can miss the document, and the late one waits for the load.
  injectedJavaScriptBeforeContentLoaded: TYPING_SCRIPT,
  injectedJavaScript: TYPING_SCRIPT,
} satisfies WebViewProps;

export function PageView({
  ref,
  url,
  onEvent,
  onNavigationRequest,
}: PageViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const onEventRef = useRef(onEvent);
  const [source] = useState({ uri: url });
  const [tracker] = useState(() =>
    createLoadTracker(event => {
      if (event.type === 'loaded') {
        replaceEmptyResponse(event.httpErrorStatus);
      }
      onEventRef.current(event);
    }),
  );

  function replaceEmptyResponse(httpErrorStatus: number | null): void {
    if (httpErrorStatus !== null) {
      webViewRef.current?.injectJavaScript(
        createEmptyResponseScript(httpErrorStatus),
      );
    }
  }

  useLayoutEffect(() => {
    onEventRef.current = onEvent;
  }, [onEvent]);

  useEffect(() => tracker.clearTimers, [tracker]);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      forwardTap: (x, y) =>
        webViewRef.current?.injectJavaScript(createTapScript(x, y)),
    }),
    [],
  );

  return (
    <WebView
      {...KIOSK_PROPS}
      ref={webViewRef}
      source={source}
      style={styles.webView}
      onShouldStartLoadWithRequest={request => onNavigationRequest(request.url)}
      onLoadStart={({ nativeEvent }) => {
        tracker.handleCommit(nativeEvent.url, nativeEvent.loading);
        // The document may not be parsed yet, so `loaded` repeats this.
        replaceEmptyResponse(tracker.getHttpErrorStatus());
      }}
      onLoad={({ nativeEvent }) => tracker.handleFinish(nativeEvent.url)}
      onLoadProgress={({ nativeEvent }) => {
        if (nativeEvent.progress === 1) {
          tracker.handleFullProgress();
        }
      }}
      onHttpError={({ nativeEvent }) =>
        tracker.handleHttpError(nativeEvent.url, nativeEvent.statusCode)
      }
      onError={event => {
        // Suppresses the library's white error view.
        event.preventDefault();
        tracker.handleError(
          event.nativeEvent.url,
          event.nativeEvent.description,
        );
      }}
      onLoadSubResourceError={({ nativeEvent }) =>
        tracker.handleSubresourceCertificateError(nativeEvent.url)
      }
      onRenderProcessGone={tracker.handleCrash}
      onMessage={({ nativeEvent }) => {
        if (nativeEvent.data === TYPED_MESSAGE) {
          onEvent({ type: 'typed' });
        }
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Shows only while the web view draws nothing. The patch makes a page's canvas opaque.
  webView: { backgroundColor: colors.background },
});
