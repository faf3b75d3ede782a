import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type {
  TcpConnection,
  TcpConnectionListener,
  TcpListener,
  TcpListenResult,
} from '../../src/types/tcp';
import { PREVIEW_HOST, RELAY_PATH } from '../previewProtocol';
import { createNodeTcpServer } from '../tcpServer.node';
import { createRelayTab, type RelayTab } from './relayTab';

export interface ApiRelayOptions {
  server: Server;
  origin: string;
  /** The port that answers until a preview has listened on another one. */
  apiPort: number;
  log(message: string): void;
}

export interface ApiRelay {
  close(): Promise<void>;
}

function formatUnavailableResponse(error: string): Buffer {
  const body = `${JSON.stringify({ error })}\n`;
  return Buffer.from(
    'HTTP/1.1 503 Service Unavailable\r\n' +
      'Content-Type: application/json\r\n' +
      `Content-Length: ${Buffer.byteLength(body)}\r\n` +
      `Connection: close\r\n\r\n${body}`,
  );
}

/**
 * Relays the bytes of real sockets to the app's API server in the browser. Of
 * several tabs on one port, the newest answers.
 */
export async function createApiRelay(
  options: ApiRelayOptions,
): Promise<ApiRelay> {
  const { server, origin, log } = options;
  const noPreviewMessage = `No preview is open. The remote API runs in the app: open ${origin}/?scenario=owned`;
  const tcpServer = createNodeTcpServer();
  const listenersByPort = new Map<number, TcpListener>();
  let tabs: RelayTab[] = [];
  let lastPort = options.apiPort;
  // Binding is asynchronous, so changes of `listenersByPort` run one at a time.
  let queue = Promise.resolve();

  function acceptConnection(
    port: number,
    connection: TcpConnection,
  ): TcpConnectionListener {
    const tab = tabs.findLast(candidate => candidate.port === port);
    if (tab) {
      return tab.acceptConnection(connection);
    }
    log(noPreviewMessage);
    return {
      onData: () => connection.end(formatUnavailableResponse(noPreviewMessage)),
      onClose() {},
    };
  }

  async function bindPort(port: number): Promise<TcpListenResult['status']> {
    if (listenersByPort.has(port)) {
      return 'listening';
    }
    const result = await tcpServer.listen({
      host: PREVIEW_HOST,
      port,
      onConnection: connection => acceptConnection(port, connection),
      onError: () => listenersByPort.delete(port),
    });
    if (result.status === 'listening') {
      listenersByPort.set(port, result.listener);
    }
    return result.status;
  }

  async function synchronizePorts(): Promise<void> {
    const ports = tabs.length > 0 ? tabs.map(tab => tab.port) : [lastPort];
    for (const [port, listener] of listenersByPort) {
      if (!ports.includes(port)) {
        listenersByPort.delete(port);
        await listener.close();
      }
    }
    if (tabs.length === 0) {
      await bindPort(lastPort);
      log(noPreviewMessage);
    }
  }

  async function listenForTab(tab: RelayTab, port: number): Promise<void> {
    const status = await bindPort(port);
    if (status === 'listening') {
      tab.port = port;
      lastPort = port;
      log(`Remote API: http://${PREVIEW_HOST}:${port}`);
    }
    tab.send({ type: 'listenResult', status });
  }

  function enqueueChange(change: () => void | Promise<void>): void {
    queue = queue.then(change).then(synchronizePorts);
  }

  function addTab(webSocket: WebSocket): void {
    const tab: RelayTab = createRelayTab(webSocket, {
      onListen: port => enqueueChange(() => listenForTab(tab, port)),
      onUnlisten: () =>
        enqueueChange(() => {
          tab.port = null;
        }),
      onClose: () =>
        enqueueChange(() => {
          tabs = tabs.filter(other => other !== tab);
        }),
    });
    enqueueChange(() => {
      tabs.push(tab);
    });
  }

  const webSocketServer = new WebSocketServer({
    server,
    path: RELAY_PATH,
    verifyClient: (client: { origin: string }) => client.origin === origin,
  });
  webSocketServer.on('connection', addTab);
  queue = synchronizePorts();
  await queue;

  return {
    async close() {
      webSocketServer.clients.forEach(client => client.terminate());
      await new Promise(resolve => webSocketServer.close(resolve));
      await queue;
      await tcpServer.closeAll();
    },
  };
}
