import type { WebSocket } from 'ws';
import type { TcpConnection, TcpConnectionListener } from '../../src/types/tcp';
import type { RelayMessage, TabMessage } from '../previewProtocol';

/** One open preview, and the connections that are relayed to it. */
export interface RelayTab {
  /** The port that the app in this tab listens on. */
  port: number | null;
  send(message: RelayMessage): void;
  acceptConnection(connection: TcpConnection): TcpConnectionListener;
}

interface RelayTabCallbacks {
  onListen(port: number): void;
  onUnlisten(): void;
  onClose(): void;
}

export function createRelayTab(
  webSocket: WebSocket,
  callbacks: RelayTabCallbacks,
): RelayTab {
  const connections = new Map<number, TcpConnection>();
  let nextConnectionId = 1;

  function send(message: RelayMessage): void {
    webSocket.send(JSON.stringify(message));
  }

  function handleMessage(message: TabMessage): void {
    switch (message.type) {
      case 'listen':
        return callbacks.onListen(message.port);
      case 'unlisten':
        return callbacks.onUnlisten();
      case 'destroy':
        return connections.get(message.connectionId)?.destroy();
      case 'write':
      case 'end':
        return connections
          .get(message.connectionId)
          ?.[message.type](Buffer.from(message.bytes, 'base64'));
    }
  }

  webSocket.on('message', data => handleMessage(JSON.parse(String(data))));
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => {
    connections.forEach(connection => connection.destroy());
    callbacks.onClose();
  });

  return {
    port: null,
    send,
    acceptConnection(connection) {
      const connectionId = nextConnectionId++;
      const { remoteAddress } = connection;
      connections.set(connectionId, connection);
      send({ type: 'open', connectionId, remoteAddress });
      return {
        onData(data) {
          const bytes = Buffer.from(data).toString('base64');
          send({ type: 'data', connectionId, bytes });
        },
        onClose() {
          connections.delete(connectionId);
          send({ type: 'close', connectionId });
        },
      };
    },
  };
}
