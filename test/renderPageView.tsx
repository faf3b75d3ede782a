import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SETTLE_DELAY_MS } from '../src/services/pageView/createEventQueue';
import { PageView } from '../src/services/pageView/PageView';
import type { PageViewEvent, PageViewHandle } from '../src/types/page';

export const PAGE_URL = 'https://panel.test/home';
export const OTHER_URL = 'https://panel.test/other';

/** An event of the native view: its handler's prop name and its payload. */
export type NativeEvent = [handlerName: string, payload: object];

export const nativeEvents = {
  commit: (url = PAGE_URL, loading = true): NativeEvent => [
    'onLoadingStart',
    { url, loading },
  ],
  finish: (url = PAGE_URL): NativeEvent => ['onLoadingFinish', { url }],
  progress: (progress: number): NativeEvent => [
    'onLoadingProgress',
    { progress },
  ],
  error: (description: string, url = PAGE_URL): NativeEvent => [
    'onLoadingError',
    { url, description, code: -1 },
  ],
  httpError: (statusCode: number, url = PAGE_URL): NativeEvent => [
    'onHttpError',
    { url, statusCode },
  ],
  subresourceError: (url: string): NativeEvent => [
    'onLoadingSubResourceError',
    { url, description: 'SSL error: Hostname mismatch', code: 2 },
  ],
  crash: (): NativeEvent => ['onRenderProcessGone', { didCrash: true }],
  message: (data: string): NativeEvent => ['onMessage', { data }],
  request: (url: string): NativeEvent => [
    'onShouldStartLoadWithRequest',
    { url, lockIdentifier: 7 },
  ],
};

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

/** The calling test file mocks the library's native component and module. */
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
