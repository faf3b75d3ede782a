import { Buffer } from 'buffer';
import type {
  TcpConnection,
  TcpConnectionListener,
  TcpListenOptions,
  TcpListenResult,
  TcpServer,
} from '../../src/types/tcp';
import {
  RELAY_PATH,
  type RelayMessage,
  type TabMessage,
} from '../previewProtocol';

export interface BrowserTcpServer extends TcpServer {
  isPortInUse(): boolean;
  /** True also fails the current listener, so that the app binds again. */
  setPortInUse(isPortInUse: boolean): void;
}

/** Listens through the preview's server, which holds the real socket. */
export function createBrowserTcpServer(): BrowserTcpServer {
  const connections = new Map<number, TcpConnectionListener>();
  let activeOptions: TcpListenOptions | null = null;
  let resolveStatus: (status: TcpListenResult['status']) => void = () => {};
  let isPortInUse = false;
  // Opened at once: the relay counts it as an open preview.
  let webSocket = openWebSocket();

  function sendMessage(message: TabMessage): void {
    const text = JSON.stringify(message);
    if (webSocket.readyState === WebSocket.OPEN) {
      webSocket.send(text);
    } else if (webSocket.readyState === WebSocket.CONNECTING) {
      webSocket.addEventListener('open', () => webSocket.send(text));
    }
  }

  function createConnection(
    connectionId: number,
    remoteAddress: string,
  ): TcpConnection {
    function sendBytes(type: 'write' | 'end', data: Uint8Array): void {
      sendMessage({
        type,
        connectionId,
        bytes: Buffer.from(data).toString('base64'),
      });
    }
    return {
      remoteAddress,
      write: data => sendBytes('write', data),
      end: data => sendBytes('end', data),
      destroy: () => sendMessage({ type: 'destroy', connectionId }),
    };
  }

  function handleMessage(message: RelayMessage): void {
    if (message.type === 'listenResult') {
      resolveStatus(message.status);
      return;
    }
    const { connectionId } = message;
    if (message.type === 'open') {
      const connection = createConnection(connectionId, message.remoteAddress);
      if (activeOptions) {
        connections.set(connectionId, activeOptions.onConnection(connection));
      } else {
        connection.destroy();
      }
    } else if (message.type === 'data') {
      const bytes = Buffer.from(message.bytes, 'base64');
      connections.get(connectionId)?.onData(bytes);
    } else {
      connections.get(connectionId)?.onClose();
      connections.delete(connectionId);
    }
  }

  function stopListening(): void {
    activeOptions = null;
    sendMessage({ type: 'unlisten' });
  }

  function failListener(reason: string): void {
    const options = activeOptions;
    stopListening();
    options?.onError(new Error(reason));
  }

  function openWebSocket(): WebSocket {
    const socket = new WebSocket(`ws://${location.host}${RELAY_PATH}`);
    socket.onmessage = event => handleMessage(JSON.parse(event.data));
    socket.onclose = () => {
      connections.forEach(listener => listener.onClose());
      connections.clear();
      resolveStatus('failed');
      failListener('The preview server has stopped');
    };
    return socket;
  }

  return {
    async listen(options) {
      if (isPortInUse) {
        return { status: 'portInUse' };
      }
      if (webSocket.readyState === WebSocket.CLOSED) {
        webSocket = openWebSocket();
      }
      const status = await new Promise<TcpListenResult['status']>(resolve => {
        resolveStatus = resolve;
        sendMessage({ type: 'listen', port: options.port });
      });
      if (status !== 'listening') {
        return { status };
      }
      activeOptions = options;
      return { status, listener: { close: async () => stopListening() } };
    },

    isPortInUse: () => isPortInUse,

    setPortInUse(value) {
      isPortInUse = value;
      if (value) {
        failListener('Another app took the port');
      }
    },
  };
}
