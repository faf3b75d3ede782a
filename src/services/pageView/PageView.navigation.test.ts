import {
  nativeEvents,
  OTHER_URL,
  PAGE_URL,
  REFUSED,
  reportedEvents,
  UNTRUSTED,
} from '../../../test/pageView/events';
import {
  advanceTime,
  emitEvents,
  renderLoadedPageView,
  replayEvents,
} from '../../../test/pageView/renderPageView';

jest.useFakeTimers();

const { commit, error, finish, httpError, progress, subresourceError } =
  nativeEvents;
const { committed, failed, loaded } = reportedEvents;

test('a link is committed and loaded', () => {
  const { events } = renderLoadedPageView();
  replayEvents(commit(OTHER_URL), finish(OTHER_URL));
  expect(events).toEqual([committed(OTHER_URL), loaded()]);
});

test('a link that is tapped twice is committed and loaded once', () => {
  const { events } = renderLoadedPageView();
  replayEvents(finish(OTHER_URL), commit(OTHER_URL));
  replayEvents(progress(1), finish(OTHER_URL));
  expect(events).toEqual([committed(OTHER_URL), loaded()]);
});

test('a route change is only committed', () => {
  const { events } = renderLoadedPageView();
  replayEvents(commit(OTHER_URL, false), progress(1));
  expect(events).toEqual([committed(OTHER_URL)]);
});

test('a route change 251 ms after an aborted load of its URL is committed', () => {
  const { events } = renderLoadedPageView();
  emitEvents(finish(OTHER_URL));
  advanceTime(251);
  replayEvents(commit(OTHER_URL, false));
  expect(events).toEqual([committed(OTHER_URL)]);
});

test.each([
  ['an aborted link', [finish(OTHER_URL), progress(1)]],
  ['an aborted reload', [finish()]],
  ['ERR_ABORTED', [finish(), error('net::ERR_ABORTED')]],
  ['a subresource certificate error', [subresourceError(OTHER_URL)]],
  ["a certificate error for the page's own URL", [finish(), error(UNTRUSTED)]],
])('a loaded page reports nothing for %s', (_name, order) => {
  const { events } = renderLoadedPageView();
  replayEvents(...order);
  expect(events).toEqual([]);
});

test.each([
  [
    'a network error',
    [finish(), error(REFUSED), commit(PAGE_URL, false)],
    'refused',
  ],
  [
    'an error page with no onError',
    [finish(), commit(PAGE_URL, false)],
    'unknown',
  ],
  [
    'an error page for a certificate',
    [finish(), error(UNTRUSTED), commit(PAGE_URL, false)],
    'certificate',
  ],
])('a reload reports only the failure for %s', (_name, order, cause) => {
  const { events } = renderLoadedPageView();
  replayEvents(...order);
  expect(events).toEqual([failed(cause)]);
});

test('a reload that is cancelled after a route change is not loaded', () => {
  const { events } = renderLoadedPageView();
  replayEvents(commit(OTHER_URL, false));
  replayEvents(finish(OTHER_URL), error(UNTRUSTED, OTHER_URL));
  expect(events).toEqual([committed(OTHER_URL)]);
});

describe.each([
  ['with a body', [httpError(502), commit(), finish()]],
  ['with an empty body', [httpError(502), finish(), commit(PAGE_URL, false)]],
])('after a 502 %s', (_bodyName, errorOrder) => {
  const fragmentUrl = `${PAGE_URL}#details`;

  test.each([
    ['a successful reload', [commit(), finish()], null],
    ['a successful link', [commit(OTHER_URL), finish(OTHER_URL)], null],
    ['a reload with another error', [httpError(404), commit(), finish()], 404],
    ['a fragment link', [commit(fragmentUrl), finish(fragmentUrl)], 502],
  ])('%s has its own status', (_name, order, expectedStatus) => {
    const { events } = renderLoadedPageView();
    replayEvents(...errorOrder);
    replayEvents(...order);
    expect(events.filter(event => event.type === 'loaded')).toEqual([
      loaded(502),
      loaded(expectedStatus),
    ]);
  });
});

test('a page that a 401 page redirects to has no error status', () => {
  const { events } = renderLoadedPageView();
  replayEvents(httpError(401), commit(), commit(OTHER_URL), finish(OTHER_URL));
  expect(events.at(-1)).toEqual(loaded());
});
