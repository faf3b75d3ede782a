import type { RequestHead } from './createParser';
import { MAX_BODY_BYTES, MAX_HEAD_BYTES } from './limits';
import { createErrorResponse, type HttpResponse } from './messages';

export const MALFORMED_REQUEST = createErrorResponse(
  400,
  'request must be valid HTTP/1.1',
);

export const TLS_UNSUPPORTED = createErrorResponse(
  400,
  'request must use http://, not https://',
);

export const HEAD_TOO_LARGE = createErrorResponse(
  431,
  `headers must be at most ${MAX_HEAD_BYTES} bytes`,
);

export const BODY_TOO_LARGE = createErrorResponse(
  413,
  `body must be at most ${MAX_BODY_BYTES} bytes`,
);

/** Returns null when the head announces a body that can be read, or none. */
export function findFramingError({
  contentLength,
  transferEncoding,
}: RequestHead): HttpResponse | null {
  if (transferEncoding === undefined) {
    return (contentLength ?? 0) > MAX_BODY_BYTES ? BODY_TOO_LARGE : null;
  }
  if (transferEncoding !== 'chunked') {
    return createErrorResponse(400, 'Transfer-Encoding must be chunked');
  }
  if (contentLength !== undefined) {
    return createErrorResponse(
      400,
      'request must not have both Content-Length and Transfer-Encoding',
    );
  }
  return null;
}
