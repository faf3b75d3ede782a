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
  renderPageView,
  replayEvents,
} from '../../../test/pageView/renderPageView';

jest.useFakeTimers();

const { commit, crash, error, finish, httpError, progress, subresourceError } =
  nativeEvents;
const { committed, failed, loaded } = reportedEvents;

const errorPageCommit = commit(PAGE_URL, false);

describe('a first load that succeeds', () => {
  test.each([
    ['in the usual order', [commit(), finish()]],
    ['with full progress before onLoad', [commit(), progress(1), finish()]],
    ['with full progress and no onLoad', [commit(), progress(1)]],
    ['with onLoad twice', [commit(), finish(), finish()]],
    [
      'with a subresource certificate error',
      [commit(), subresourceError(OTHER_URL), finish()],
    ],
    [
      'with a subresource certificate error before the commit',
      [subresourceError(OTHER_URL), commit(), finish()],
    ],
    ['on its second attempt', [finish(), commit(), finish()]],
    [
      'with credentials and a fragment in only one event',
      [commit(), finish('https://user:password@panel.test/home#top')],
    ],
  ])('is committed and loaded %s', (_name, order) => {
    const { events } = renderPageView();
    replayEvents(...order);
    expect(events).toEqual([committed(), loaded()]);
  });

  test.each([
    [249, []],
    [250, [committed(), loaded()]],
  ])('after %i ms has reported %j', (elapsedMs, expectedEvents) => {
    const { events } = renderPageView();
    emitEvents(commit(), finish());
    advanceTime(elapsedMs);
    expect(events).toEqual(expectedEvents);
  });

  test('is loaded although the route changes without pause', () => {
    const { events } = renderPageView();
    emitEvents(commit(), finish());
    for (let index = 0; index < 3; index++) {
      emitEvents(commit(`${PAGE_URL}?tick=${index}`, false));
      advanceTime(100);
    }
    expect(events).toContainEqual(loaded());
  });
});

describe('a first load that is unfinished', () => {
  test.each([
    ['while it makes progress', [commit(), progress(0.9)]],
    ['when another navigation is aborted', [commit(), finish(OTHER_URL)]],
  ])('is only committed %s', (_name, order) => {
    const { events } = renderPageView();
    replayEvents(...order);
    expect(events).toEqual([committed()]);
  });

  test('reports nothing when it is aborted', () => {
    const { events } = renderPageView();
    replayEvents(finish(), progress(1));
    expect(events).toEqual([]);
  });
});

describe('a first load with an HTTP error', () => {
  test.each([
    ['with a body', [httpError(503), commit(), finish()]],
    ['with an empty body', [httpError(503), finish(), errorPageCommit]],
    ['with no commit', [httpError(503), finish()]],
  ])('is loaded with its status %s', (_name, order) => {
    const { events } = renderPageView();
    replayEvents(...order);
    expect(events).toEqual([committed(), loaded(503)]);
  });
});

describe('a first load that fails', () => {
  test.each([
    [
      'in the usual order',
      [finish(), error(REFUSED), errorPageCommit],
      'refused',
    ],
    [
      'when the error page commits first',
      [commit(), finish(), error(REFUSED)],
      'refused',
    ],
    [
      'when onError comes first',
      [error(REFUSED), commit(), finish(), progress(1)],
      'refused',
    ],
    ['when onError comes twice', [error(REFUSED), error(REFUSED)], 'refused'],
    ['with no onError', [finish(), errorPageCommit], 'unknown'],
    [
      'with no onError and late progress',
      [finish(), commit(), progress(1)],
      'unknown',
    ],
    [
      'for a rejected certificate',
      [finish(), error(UNTRUSTED), errorPageCommit],
      'certificate',
    ],
    [
      'for a rejected certificate after a commit',
      [commit(), finish(), error(UNTRUSTED)],
      'certificate',
    ],
    [
      'for a rejected certificate behind a redirect',
      [subresourceError(OTHER_URL), finish(OTHER_URL)],
      'certificate',
    ],
  ])('reports only the failure %s', (_name, order, cause) => {
    const { events } = renderPageView();
    replayEvents(...order);
    expect(events).toEqual([failed(cause)]);
  });

  test('reports only the failure when onError is 249 ms late', () => {
    const { events } = renderPageView();
    emitEvents(commit(), finish());
    advanceTime(249);
    replayEvents(error(REFUSED));
    expect(events).toEqual([failed('refused')]);
  });

  test('reports only the crash when the renderer is gone', () => {
    const { events } = renderPageView();
    replayEvents(commit(), finish(), crash());
    expect(events).toEqual([{ type: 'crashed' }]);
  });
});
