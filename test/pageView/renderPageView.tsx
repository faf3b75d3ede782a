import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SETTLE_DELAY_MS } from '../../src/services/pageView/createEventQueue';
import { PageView } from '../../src/services/pageView/PageView';
import type { PageViewEvent, PageViewHandle } from '../../src/types/page';
import { nativeEvents, PAGE_URL, type NativeEvent } from './events';

// Metro bundles the library's src/, while Jest would resolve its prebuilt lib/.
jest.mock('react-native-webview', () =>
  jest.requireActual('react-native-webview/src'),
);
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { goBack: jest.fn(), injectJavaScript: jest.fn() },
}));
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

export function getNativeView() {
  return screen.root.findByType('RNCWebView');
}

export function emitEvents(...events: NativeEvent[]) {
  for (const [handlerName, nativeEvent] of events) {
    const preventDefault = jest.fn();
    fireEvent(getNativeView(), handlerName, {
      nativeEvent,
      persist: () => {},
      preventDefault,
      isDefaultPrevented: () => preventDefault.mock.calls.length > 0,
    });
  }
}

export function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Emits `events`, then waits until the adapter has nothing left to report. */
export function replayEvents(...events: NativeEvent[]) {
  emitEvents(...events);
  advanceTime(4 * SETTLE_DELAY_MS);
}

/** Import this module before `PageView`, so that the mocks above apply. */
export function renderPageView(isNavigationAllowed = true) {
  const events: PageViewEvent[] = [];
  const ref = createRef<PageViewHandle>();
  const onNavigationRequest = jest.fn((_url: string) => isNavigationAllowed);
  render(
    <PageView
      ref={ref}
      url={PAGE_URL}
      onEvent={event => events.push(event)}
      onNavigationRequest={onNavigationRequest}
    />,
    // The library sends no command to a native view whose ref is null.
    { createNodeMock: () => ({}) },
  );
  return { events, ref, onNavigationRequest };
}

/** Returns the events that follow a successful first load. */
export function renderLoadedPageView() {
  const { events } = renderPageView();
  replayEvents(nativeEvents.commit(), nativeEvents.finish());
  events.length = 0;
  return { events };
}
