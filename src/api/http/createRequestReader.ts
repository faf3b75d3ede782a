import { Buffer } from 'buffer';
import { createInputBuffer } from './createInputBuffer';
import { createParser, type RequestHead } from './createParser';
import {
  BODY_TOO_LARGE,
  findFramingError,
  HEAD_TOO_LARGE,
  MALFORMED_REQUEST,
  TLS_UNSUPPORTED,
} from './framingErrors';
import { MAX_BODY_BYTES, MAX_HEAD_BYTES } from './limits';
import type { HttpRequest, HttpResponse } from './messages';

const LINE_FEED = 0x0a;
const TLS_HANDSHAKE_RECORD = 0x16;

/** After `onRequest` or `onError`, no further method is called. */
export interface RequestListener {
  /** The client waits for `100 Continue` before it sends its body. */
  onContinueExpected(): void;
  onRequest(request: HttpRequest): void;
  onError(response: HttpResponse): void;
}

export interface RequestReader {
  /** The result does not depend on how the bytes are split between calls. */
  read(bytes: Uint8Array): void;
}

/** Reads one request within the size limits, and ignores what follows it. */
export function createRequestReader(listener: RequestListener): RequestReader {
  const input = createInputBuffer(MAX_HEAD_BYTES + MAX_BODY_BYTES);
  const body = Buffer.alloc(MAX_BODY_BYTES);
  let inputLength = 0;
  let parsedLength = 0;
  let headLength = 0;
  let bodyLength = 0;
  let head: RequestHead | null = null;
  let isDone = false;

  const parser = createParser({
    onHead(parsedHead) {
      if (head === null) {
        head = parsedHead;
        headLength = inputLength;
        checkHead(head);
      }
    },
    onBody(bytes) {
      body.set(bytes, bodyLength);
      bodyLength += bytes.length;
    },
    onComplete() {
      if (head && !isDone) {
        isDone = true;
        listener.onRequest({
          method: head.method,
          path: head.path,
          authorization: head.authorization,
          body: body.toString('utf8', 0, bodyLength),
        });
      }
    },
  });

  function reportError(response: HttpResponse): void {
    if (!isDone) {
      isDone = true;
      listener.onError(response);
    }
  }

  function checkHead(parsedHead: RequestHead): void {
    const framingError = findFramingError(parsedHead);
    if (framingError) {
      reportError(framingError);
    } else if (parsedHead.expectsContinue) {
      listener.onContinueExpected();
    }
  }

  function parseInput(): void {
    const length = inputLength - parsedLength;
    if (parser.execute(input, parsedLength, length) instanceof Error) {
      reportError(MALFORMED_REQUEST);
    }
    parsedLength = inputLength;
  }

  /** Parses at each line end, so that `headLength` is exact. */
  function readHeadByte(byte: number): void {
    if (inputLength === MAX_HEAD_BYTES) {
      reportError(HEAD_TOO_LARGE);
    } else if (inputLength === 0 && byte === TLS_HANDSHAKE_RECORD) {
      reportError(TLS_UNSUPPORTED);
    } else {
      input[inputLength++] = byte;
      if (byte === LINE_FEED) {
        parseInput();
      }
    }
  }

  function readBodyBytes(bytes: Uint8Array, contentLength = 0): void {
    const allowedLength = headLength + MAX_BODY_BYTES - inputLength;
    input.set(bytes.subarray(0, allowedLength), inputLength);
    inputLength += Math.min(bytes.length, allowedLength);
    if (inputLength >= headLength + contentLength) {
      parseInput();
    }
    if (bytes.length > allowedLength) {
      reportError(BODY_TOO_LARGE);
    }
  }

  function read(bytes: Uint8Array): void {
    const byteCount = bytes.length;
    let index = 0;
    while (index < byteCount && !head && !isDone) {
      readHeadByte(bytes[index++]);
    }
    if (head && !isDone) {
      readBodyBytes(bytes.subarray(index), head.contentLength);
    }
  }

  return { read };
}
