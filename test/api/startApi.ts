import { TEST_API_TOKEN } from '../../dev/credentials';
import type { HubResponse } from '../../dev/httpMessages';
import type { LaunchOptions } from '../prepareDevice';
import { startStores, type StartedStores } from '../startStores';

export interface StartedApi extends StartedStores {
  /** Sends an authorized request. A string body is sent as it is. */
  sendRequest(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<HubResponse>;
}

/** Starts the stores with Pro owned, and talks to their API in memory. */
export async function startApi(
  options: LaunchOptions = {},
): Promise<StartedApi> {
  const started = await startStores({ scenario: 'owned', ...options });
  return {
    ...started,
    sendRequest: (method, path, body) =>
      started.device.tcpServer.sendRequest({
        method,
        path,
        body,
        token: TEST_API_TOKEN,
      }),
  };
}
