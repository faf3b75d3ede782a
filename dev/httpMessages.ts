import { Buffer } from 'buffer';

export interface HubRequest {
  method: string;
  path: string;
  /** Sent as the bearer token. Omit it to send no Authorization header. */
  token?: string;
  /** A string is sent as it is, and any other value as JSON. */
  body?: unknown;
}

export interface HubResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: unknown;
}

export function formatRequest(request: HubRequest): string {
  const { method, path, token, body = '' } = request;
  const bodyText = typeof body === 'string' ? body : JSON.stringify(body);
  return [
    `${method} ${path} HTTP/1.1`,
    'Host: panel',
    ...(token === undefined ? [] : [`Authorization: Bearer ${token}`]),
    `Content-Length: ${Buffer.byteLength(bodyText)}`,
    '',
    bodyText,
  ].join('\r\n');
}

export function parseResponse(text: string): HubResponse {
  const headerEndIndex = text.indexOf('\r\n\r\n');
  if (headerEndIndex === -1) {
    throw new Error('The connection closed without a response');
  }
  const [statusLine, ...lines] = text.slice(0, headerEndIndex).split('\r\n');
  const headers = lines.map(line => {
    const [name, ...valueParts] = line.split(':');
    return [name.toLowerCase(), valueParts.join(':').trim()];
  });
  return {
    status: Number(statusLine.split(' ')[1]),
    headers: Object.fromEntries(headers),
    body: JSON.parse(text.slice(headerEndIndex)),
  };
}
