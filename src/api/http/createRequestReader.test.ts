import { parseResponse } from '../../../dev/httpMessages';
import { exchangePackets } from '../../../test/api/connectToServer';

const POST = 'POST /api/url HTTP/1.1\r\n';
const CHUNKED = 'Transfer-Encoding: chunked\r\n';
const CONTINUE = 'HTTP/1.1 100 Continue\r\n\r\n';

async function sendPackets(...packets: (string | Uint8Array)[]) {
  return parseResponse(await exchangePackets(packets));
}

function createHead(byteCount: number): string {
  return `${`${POST}X-Padding: `.padEnd(byteCount - 4, 'a')}\r\n\r\n`;
}

/** One chunk with a four-digit size, and 13 bytes of framing. */
function createChunkedBody(wireByteCount: number): string {
  const size = wireByteCount - 13;
  return `${size.toString(16)}\r\n${'a'.repeat(size)}\r\n0\r\n\r\n`;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  ['a length', `${POST}Content-Length: 3\r\n\r\n°C`],
  ['lowercase header names', `${POST}content-length:3\r\n\r\n°C`],
  [
    'a repeated length',
    `${POST}Content-Length: 3\r\nContent-Length: 3\r\n\r\n°C`,
  ],
  [
    'another charset label',
    `${POST}Content-Type: text/plain; charset=latin1\r\nContent-Length: 3\r\n\r\n°C`,
  ],
  [
    'a UTF-8 header value',
    `${POST}User-Agent: čidlo\r\nContent-Length: 3\r\n\r\n°C`,
  ],
  ['bare line feeds', 'POST /api/url HTTP/1.1\nContent-Length: 3\n\n°C'],
  ['a leading empty line', `\r\n${POST}Content-Length: 3\r\n\r\n°C`],
  ['chunks', `${POST}${CHUNKED}\r\n2\r\n°\r\n1\r\nC\r\n0\r\n\r\n`],
  [
    'a chunk extension and a trailer',
    `${POST}${CHUNKED}\r\n3;a=b\r\n°C\r\n0\r\nX-Sum: 1\r\n\r\n`,
  ],
  [
    'chunks and an h2c upgrade',
    `${POST}Connection: Upgrade\r\nUpgrade: h2c\r\n${CHUNKED}\r\n3\r\n°C\r\n0\r\n\r\n`,
  ],
  [
    'a second request behind it',
    `${POST}Content-Length: 3\r\n\r\n°C${POST}Content-Length: 1\r\n\r\nx`,
  ],
])('reads the body of a request with %s', async (_, request) => {
  expect((await sendPackets(request)).body).toMatchObject({ body: '°C' });
});

test('reads a POST without a length as empty', async () => {
  expect((await sendPackets(`${POST}\r\n`)).body).toMatchObject({ body: '' });
});

test.each(['/api/status?cache=1', 'http://panel:2323/api/status'])(
  'reads the path of the target %s',
  async target => {
    const { body } = await sendPackets(`GET ${target} HTTP/1.1\r\n\r\n`);

    expect(body).toMatchObject({ path: '/api/status' });
  },
);

describe('Expect: 100-continue', () => {
  const EXPECT = 'Expect: 100-continue\r\n';

  test('is answered before the body arrives', async () => {
    const head = `${POST}${EXPECT}Content-Length: 2\r\n\r\n`;

    expect(await exchangePackets([head])).toBe(CONTINUE);
  });

  test('is ignored in HTTP/1.0', async () => {
    const head = `POST / HTTP/1.0\r\n${EXPECT}Content-Length: 2\r\n\r\n`;

    expect(await exchangePackets([head])).toBe('');
  });

  test('gets 413 alone for an oversized body', async () => {
    const head = `${POST}${EXPECT}Content-Length: 50000000\r\n\r\n`;

    expect((await sendPackets(head)).status).toBe(413);
  });
});

test.each([
  [8192, 200],
  [8193, 431],
])('answers %i bytes of headers with %i', async (byteCount, status) => {
  expect((await sendPackets(createHead(byteCount))).status).toBe(status);
});

describe.each([
  [16384, 200],
  [16385, 413],
])('a body of %i bytes gets %i', (byteCount, status) => {
  test('with a length', async () => {
    const head = `${POST}Content-Length: ${byteCount}\r\n\r\n`;

    expect((await sendPackets(head, 'a'.repeat(byteCount))).status).toBe(
      status,
    );
  });

  test('in chunks, counted on the wire', async () => {
    const request = `${POST}${CHUNKED}\r\n${createChunkedBody(byteCount)}`;

    expect((await sendPackets(request)).status).toBe(status);
  });
});

test.each([
  ['no HTTP version', 'GET /api/status\r\n'],
  ['an unknown method', 'BREW /api/status HTTP/1.1\r\n\r\n'],
  ['a header without a colon', `${POST}Authorization Bearer a\r\n\r\n`],
  ['a folded header', `${POST}X-A: 1\r\n 2\r\n\r\n`],
  ['a header line of spaces', `${POST}${' '.repeat(8000)}\r\n\r\n`],
  [
    'a trailer line of spaces',
    `${POST}${CHUNKED}\r\n0\r\n${' '.repeat(16000)}\r\n\r\n`,
  ],
  ['a negative length', `${POST}Content-Length: -1\r\n\r\n`],
  [
    'two different lengths',
    `${POST}Content-Length: 1\r\nContent-Length: 2\r\n\r\nab`,
  ],
  ['an invalid chunk size', `${POST}${CHUNKED}\r\nzz\r\n`],
])('rejects a request with %s', async (_, request) => {
  expect(await sendPackets(request)).toMatchObject({
    status: 400,
    body: { error: 'request must be valid HTTP/1.1' },
  });
});

test.each([
  [
    `${POST}Transfer-Encoding: gzip\r\n\r\n`,
    'Transfer-Encoding must be chunked',
  ],
  [
    `${POST}${CHUNKED}Content-Length: 1\r\n\r\n`,
    'both Content-Length and Transfer-Encoding',
  ],
  ['\x16\x03\x01', 'http://, not https://'],
])('names the cause for %j', async (request, cause) => {
  expect(await sendPackets(request)).toMatchObject({
    status: 400,
    body: { error: expect.stringContaining(cause) },
  });
});
