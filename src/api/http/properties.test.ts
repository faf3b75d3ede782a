import { Buffer } from 'buffer';
import fc from 'fast-check';
import { parseResponse } from '../../../dev/httpMessages';
import {
  connectToServer,
  createEchoServer,
  exchangePackets,
} from '../../../test/api/connectToServer';

const PARAMETERS = { seed: 2323, numRuns: 1000 };
const CONTINUE_PATTERN = /^HTTP\/1\.1 100 Continue\r\n\r\n/;

function createPadding(min: number, max: number): fc.Arbitrary<string> {
  return fc.integer({ min, max }).map(length => 'a'.repeat(length));
}

function encodeChunks(parts: string[]): string {
  const chunks = parts
    .filter(part => part !== '')
    .map(part => `${Buffer.byteLength(part).toString(16)}\r\n${part}\r\n`);
  return `Transfer-Encoding: chunked\r\n\r\n${chunks.join('')}0\r\n\r\n`;
}

function encodeWithLength(parts: string[]): string {
  const body = parts.join('');
  return `Content-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`;
}

/** The paddings put requests on both sides of each size limit. */
const requests = fc
  .record({
    requestLine: fc.constantFrom(
      'POST /api/url HTTP/1.1',
      'GET /?a=1 HTTP/1.0',
    ),
    headers: fc.subarray([
      'Authorization: Bearer abc\r\n',
      'Expect: 100-continue\r\n',
      'Connection: Upgrade\r\nUpgrade: h2c\r\n',
    ]),
    headPadding: fc.oneof(
      fc.constant(''),
      fc.constant(''),
      createPadding(8050, 8150),
    ),
    bodyParts: fc.oneof(
      fc.array(fc.string({ unit: 'binary' })),
      fc.tuple(createPadding(16360, 16400)),
    ),
    encodeBody: fc.constantFrom(encodeChunks, encodeWithLength),
    trailingText: fc.constantFrom('', '\r\n', 'GET / HTTP/1.1\r\n\r\n'),
  })
  .map(
    ({
      requestLine,
      headers,
      headPadding,
      bodyParts,
      encodeBody,
      trailingText,
    }) =>
      Buffer.from(
        `${requestLine}\r\n${headers.join(
          '',
        )}X-Padding: ${headPadding}\r\n${encodeBody(bodyParts)}${trailingText}`,
      ),
  );

const corruptedRequests = fc
  .tuple(
    requests,
    fc.array(fc.tuple(fc.nat(200), fc.nat(255)), { maxLength: 3 }),
  )
  .map(([request, replacements]) => {
    const bytes = Buffer.from(request);
    replacements.forEach(([index, byte]) => {
      bytes[index % bytes.length] = byte;
    });
    return bytes;
  });

function splitBytes(bytes: Uint8Array, offsets: number[]): Uint8Array[] {
  const starts = [0, ...offsets.map(offset => offset % bytes.length)].sort(
    (left, right) => left - right,
  );
  return starts.map((start, index) => bytes.subarray(start, starts[index + 1]));
}

beforeEach(() => {
  jest.useFakeTimers();
});

test(
  'splitting a request at any bytes never changes its response',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(requests, corruptedRequests),
        fc.array(fc.oneof(fc.nat(200), fc.nat()), {
          maxLength: 30,
          size: 'max',
        }),
        async (request, offsets) => {
          expect(await exchangePackets(splitBytes(request, offsets))).toBe(
            await exchangePackets([request]),
          );
        },
      ),
      PARAMETERS,
    ),
  60_000,
);

test(
  'sending a request byte by byte never changes its response',
  () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(requests, corruptedRequests), async request => {
        const packets = Array.from(request, byte => Uint8Array.of(byte));

        expect(await exchangePackets(packets)).toBe(
          await exchangePackets([request]),
        );
      }),
      { ...PARAMETERS, numRuns: 50 },
    ),
  60_000,
);

test('arbitrary bytes never throw, and get at most one JSON response', () => {
  const server = createEchoServer();
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.uint8Array({ size: 'medium' }), corruptedRequests), {
        maxLength: 4,
      }),
      async packets => {
        const client = connectToServer(server);
        packets.forEach(packet => client.send(packet));
        await jest.advanceTimersByTimeAsync(5000);

        const text = client.getReceivedText().replace(CONTINUE_PATTERN, '');
        const status = text === '' ? null : parseResponse(text).status;
        expect([null, 200, 400, 413, 431]).toContain(status);
        expect(client.isClosed()).toBe(true);
      },
    ),
    PARAMETERS,
  );
}, 60_000);
