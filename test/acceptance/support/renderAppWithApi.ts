import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { TEST_API_TOKEN } from '../../../dev/credentials';
import { createNodeTcpServer } from '../../../dev/tcpServer.node';
import { renderApp, runInAct, type RenderOptions } from '../../renderApp';
import type { StartedStores } from '../../startStores';

interface ApiResponse {
  status: number | undefined;
  body: unknown;
}

export interface AppWithApi extends StartedStores {
  getPorts(): number[];
  /** Sends an authorized request over a loopback socket, then renders its effects. */
  sendRequest(
    method: string,
    path: string,
    body?: object,
  ): Promise<ApiResponse>;
}

const tcpServer = createNodeTcpServer();

/** Call it in `afterEach`. */
export const closeSockets = tcpServer.closeAll;

function sendOverSocket(
  method: string,
  path: string,
  body?: object,
): Promise<ApiResponse> {
  const [port] = tcpServer.getPorts();
  if (port === undefined) {
    throw new Error('The API is not listening');
  }
  const headers = { Authorization: `Bearer ${TEST_API_TOKEN}` };
  return new Promise((resolve, reject) => {
    request({ host: '127.0.0.1', port, method, path, headers, agent: false })
      .on('response', response =>
        json(response).then(
          responseBody =>
            resolve({ status: response.statusCode, body: responseBody }),
          reject,
        ),
      )
      .on('error', reject)
      .end(JSON.stringify(body));
  });
}

/** Renders the whole app, with its API on a loopback port that the system chooses. */
export async function renderAppWithApi(
  options: RenderOptions = {},
): Promise<AppWithApi> {
  const rendered = await renderApp({
    scenario: 'owned',
    ...options,
    services: {
      tcpServer: {
        listen: listenOptions =>
          tcpServer.listen({ ...listenOptions, port: 0 }),
      },
    },
  });
  // Node binds a numeric address before the next turn of its event loop.
  await runInAct(() => new Promise(resolve => setImmediate(resolve)));
  return {
    ...rendered,
    getPorts: tcpServer.getPorts,
    sendRequest: (method, path, body) =>
      runInAct(() => sendOverSocket(method, path, body)),
  };
}
