import { Buffer } from 'buffer';
import { parseResponse } from '../../../dev/httpMessages';
import {
  connectToServer,
  createEchoServer,
  exchangePackets,
} from '../../../test/api/connectToServer';
import { createHttpServer } from './createHttpServer';
import { MAX_DRAIN_BYTES } from './limits';

const REQUEST = 'GET /api/status HTTP/1.1\r\n\r\n';
const OVERSIZED_HEAD = 'POST / HTTP/1.1\r\nContent-Length: 50000000\r\n\r\n';

/** Time passes and no timer fires, as while the activity is paused. */
function advanceClockOnly(durationMs: number): void {
  jest
    .spyOn(performance, 'now')
    .mockReturnValue(performance.now() + durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a response', () => {
  test('is JSON with its length in bytes, and no CORS header', async () => {
    const server = createHttpServer(async () => ({
      status: 200,
      body: { unit: '°C' },
    }));

    const { headers } = parseResponse(await exchangePackets([REQUEST], server));

    expect(headers).toEqual({
      'content-type': 'application/json',
      'content-length': String(Buffer.byteLength('{"unit":"°C"}\n')),
      'cache-control': 'no-store',
      connection: 'close',
    });
  });

  test('has no body for HEAD', async () => {
    expect(await exchangePackets(['HEAD / HTTP/1.1\r\n\r\n'])).toMatch(
      /\r\n\r\n$/,
    );
  });

  test('closes the connection without a timer', async () => {
    const client = connectToServer(createEchoServer());

    client.send(REQUEST);

    expect(parseResponse(await client.closed).status).toBe(200);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is a 500 without details when the handler rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const server = createHttpServer(() => Promise.reject(new Error('detail')));

    const { status, body } = parseResponse(
      await exchangePackets([REQUEST], server),
    );

    expect([status, body]).toEqual([500, { error: 'internal error' }]);
  });
});

describe('the request timeout', () => {
  test.each([
    [4999, false],
    [5000, true],
  ])('after %i ms of a slow request, closed is %s', (elapsedMs, isClosed) => {
    const client = connectToServer(createEchoServer());
    jest.advanceTimersByTime(4000);
    client.send('GET');

    jest.advanceTimersByTime(elapsedMs - 4000);

    expect(client.isClosed()).toBe(isClosed);
  });

  test('is enforced by a new connection while timers are stopped', () => {
    const server = createEchoServer();
    const overdueClient = connectToServer(server);
    advanceClockOnly(5000);

    connectToServer(server);

    expect(overdueClient.isClosed()).toBe(true);
  });

  test('is enforced by late bytes while timers are stopped', async () => {
    const client = connectToServer(createEchoServer());
    advanceClockOnly(5000);

    client.send(REQUEST);

    expect(await client.closed).toBe('');
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])(
    'after %i ms of a pending handler, closed is %s',
    (elapsedMs, isClosed) => {
      const client = connectToServer(
        createHttpServer(() => new Promise(() => {})),
      );
      client.send(REQUEST);

      jest.advanceTimersByTime(elapsedMs);

      expect(client.isClosed()).toBe(isClosed);
    },
  );
});

describe('a rejected upload', () => {
  test.each([
    [MAX_DRAIN_BYTES, false],
    [MAX_DRAIN_BYTES + 1, true],
  ])('after %i more bytes, closed is %s', (byteCount, isClosed) => {
    const client = connectToServer(createEchoServer());
    client.send(OVERSIZED_HEAD);

    client.send(new Uint8Array(byteCount));

    expect(client.isClosed()).toBe(isClosed);
  });

  test.each([
    [999, false],
    [1000, true],
  ])('after %i ms, closed is %s', (elapsedMs, isClosed) => {
    const client = connectToServer(createEchoServer());
    client.send(OVERSIZED_HEAD);

    jest.advanceTimersByTime(elapsedMs);

    expect(client.isClosed()).toBe(isClosed);
  });
});

test.each([
  [32, []],
  [34, [0, 1]],
])('of %i connections, those at %j are closed', (count, closedIndexes) => {
  const server = createEchoServer();

  const clients = Array.from({ length: count }, () => connectToServer(server));

  expect(
    clients.flatMap((client, index) => (client.isClosed() ? [index] : [])),
  ).toEqual(closedIndexes);
});

test('closeConnections leaves no connection and no timer', () => {
  const server = createEchoServer();
  const clients = [connectToServer(server), connectToServer(server)];

  server.closeConnections();

  expect(clients.map(client => client.isClosed())).toEqual([true, true]);
  expect(jest.getTimerCount()).toBe(0);
});
