import { Buffer } from 'buffer';

const REASON_PHRASES = {
  200: 'OK',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  413: 'Content Too Large',
  429: 'Too Many Requests',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
};

export interface HttpRequest {
  method: string;
  /** The request target without its query string. */
  path: string;
  authorization: string | undefined;
  /** Decoded as UTF-8, whatever `Content-Type` says. */
  body: string;
}

export interface HttpResponse {
  status: keyof typeof REASON_PHRASES;
  /** Sent as JSON. */
  body: object;
  headers?: Record<string, string>;
}

export const CONTINUE_BYTES: Uint8Array = Buffer.from(
  'HTTP/1.1 100 Continue\r\n\r\n',
);

const HEAD_END_BYTES = Buffer.from(
  'Content-Type: application/json\r\nCache-Control: no-store\r\nConnection: close\r\n\r\n',
);

export function createErrorResponse(
  status: HttpResponse['status'],
  error: string,
  headers?: HttpResponse['headers'],
): HttpResponse {
  return { status, body: { error }, headers };
}

/** The response to a HEAD request has the same headers and no body. */
export function encodeResponse(
  { status, body, headers }: HttpResponse,
  requestMethod?: string,
): Uint8Array {
  const bodyBytes = Buffer.from(`${JSON.stringify(body)}\n`);
  const headerLines = Object.entries({
    'Content-Length': bodyBytes.length,
    ...headers,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  const statusLine = `HTTP/1.1 ${status} ${REASON_PHRASES[status]}\r\n`;
  const head = [Buffer.from(statusLine + headerLines.join('')), HEAD_END_BYTES];
  return Buffer.concat(requestMethod === 'HEAD' ? head : [...head, bodyBytes]);
}
