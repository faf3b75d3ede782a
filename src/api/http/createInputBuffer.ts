import { Buffer } from 'buffer';

/**
 * Creates the buffer that http-parser-js reads. The parser decodes each line
 * with `toString('ascii')`, which is replaced by a native Latin-1 conversion:
 * on Hermes the `buffer` package is too slow for thousands of short lines, and
 * ASCII decoding turns some UTF-8 bytes in a header value into CR.
 */
export function createInputBuffer(byteCount: number): Buffer {
  const bytes = new Uint8Array(byteCount);
  const buffer = Buffer.from(bytes.buffer);
  buffer.toString = (_encoding, start, end) =>
    start === end
      ? ''
      : Reflect.apply(String.fromCharCode, null, bytes.subarray(start, end));
  return buffer;
}
