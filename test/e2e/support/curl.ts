import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { TEST_API_TOKEN } from '../../../dev/credentials';
import { parseResponse, type HubResponse } from '../../../dev/httpMessages';

interface CurlOptions {
  token?: string;
  body?: object;
}

/** Calls the remote API on loopback with the curl executable. */
export async function runCurl(
  method: 'GET' | 'POST',
  port: number,
  path: string,
  { token = TEST_API_TOKEN, body }: CurlOptions = {},
): Promise<HubResponse> {
  const { stdout } = await promisify(execFile)('curl', [
    ...['--silent', '--show-error', '--include', '--noproxy', '*'],
    ...['-X', method, '-H', `Authorization: Bearer ${token}`],
    ...(body ? ['-d', JSON.stringify(body)] : []),
    `http://127.0.0.1:${port}${path}`,
  ]);
  return parseResponse(stdout);
}
