import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  nativeEvents,
  OTHER_URL,
  PAGE_URL,
} from '../../../test/pageView/events';
import {
  advanceTime,
  emitEvents,
  getNativeView,
  renderPageView,
  replayEvents,
} from '../../../test/pageView/renderPageView';
import { createEmptyResponseScript } from './createEmptyResponseScript';
import { createTapScript } from './createTapScript';
import { PageView } from './PageView';
import { TYPED_MESSAGE, TYPING_SCRIPT } from './typingScript';

jest.useFakeTimers();

const { Commands } = jest.requireMock(
  'react-native-webview/src/RNCWebViewNativeComponent',
);
const NativeWebViewModule = jest.requireMock(
  'react-native-webview/src/NativeRNCWebViewModule',
);
const { commit, error, finish, httpError, message, request } = nativeEvents;

function getInjectedScripts() {
  return Commands.injectJavaScript.mock.calls.map(
    ([, script]: [object, string]) => script,
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['newSource', { uri: PAGE_URL }],
  ['setSupportMultipleWindows', false],
  ['menuItems', []],
  ['mediaPlaybackRequiresUserAction', false],
  ['geolocationEnabled', false],
  ['allowsFullscreenVideo', false],
  ['paymentRequestEnabled', false],
  ['incognito', undefined],
  ['forceDarkOn', undefined],
  ['basicAuthCredential', undefined],
])('the native prop %s is %j', (propName, expectedValue) => {
  renderPageView();
  expect(getNativeView().props[propName]).toEqual(expectedValue);
});

test("a failure does not show the library's error view", () => {
  renderPageView();
  replayEvents(finish(), error('net::ERR_CONNECTION_REFUSED'));
  expect(screen.queryByText('Error loading page')).toBeNull();
});

describe('navigation requests', () => {
  test.each([true, false])('the answer %s reaches Android at once', answer => {
    renderPageView(answer);
    emitEvents(request(OTHER_URL));
    expect(
      NativeWebViewModule.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenCalledWith(answer, 7);
  });

  test.each(['intent://scan#Intent;end', 'tel:5550100', 'about:srcdoc'])(
    '%s goes to onNavigationRequest',
    url => {
      const { onNavigationRequest } = renderPageView();
      emitEvents(request(url));
      expect(onNavigationRequest).toHaveBeenCalledWith(url);
    },
  );

  test('another scheme does not go to another app', () => {
    renderPageView(false);
    emitEvents(request('tel:5550100'));
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });
});

describe('messages', () => {
  test('the typing script runs at the start and at the end of a load', () => {
    renderPageView();
    expect(getNativeView().props).toMatchObject({
      injectedJavaScriptBeforeContentLoaded: TYPING_SCRIPT,
      injectedJavaScript: TYPING_SCRIPT,
    });
  });

  test.each([
    [TYPED_MESSAGE, [{ type: 'typed' }]],
    ['{"type":"crashed"}', []],
  ])('%s reports %j', (data, expectedEvents) => {
    const { events } = renderPageView();
    emitEvents(message(data));
    expect(events).toEqual(expectedEvents);
  });
});

describe('commands', () => {
  test('goBack reaches the native view', () => {
    const { ref } = renderPageView();
    ref.current?.goBack();
    expect(Commands.goBack).toHaveBeenCalledTimes(1);
  });

  test('forwardTap injects the tap script', () => {
    const { ref } = renderPageView();
    ref.current?.forwardTap(12, 30.5);
    expect(getInjectedScripts()).toEqual([createTapScript(12, 30.5)]);
  });

  test('an HTTP error injects the empty response script at the commit', () => {
    renderPageView();
    emitEvents(httpError(502), finish(), commit());
    expect(getInjectedScripts()).toEqual([createEmptyResponseScript(502)]);
  });

  test('a successful load injects no script', () => {
    renderPageView();
    replayEvents(commit(), finish());
    expect(getInjectedScripts()).toEqual([]);
  });
});

describe('lifecycle', () => {
  test('a changed url does not navigate the view', () => {
    renderPageView();
    screen.rerender(
      <PageView
        url={OTHER_URL}
        onEvent={jest.fn()}
        onNavigationRequest={jest.fn()}
      />,
    );
    expect(getNativeView().props.newSource).toEqual({ uri: PAGE_URL });
  });

  test('a delayed event goes to the latest onEvent', () => {
    const onEvent = jest.fn();
    renderPageView();
    emitEvents(commit());
    screen.rerender(
      <PageView
        url={PAGE_URL}
        onEvent={onEvent}
        onNavigationRequest={jest.fn()}
      />,
    );
    advanceTime(250);
    expect(onEvent).toHaveBeenCalledWith({ type: 'committed', url: PAGE_URL });
  });

  test('an unmounted view reports nothing', () => {
    const { events } = renderPageView();
    emitEvents(commit(), finish());
    screen.unmount();
    advanceTime(250);
    expect(events).toEqual([]);
  });
});
