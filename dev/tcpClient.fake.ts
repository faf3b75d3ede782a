import { Buffer } from 'buffer';
import type { TcpListenOptions } from '../src/types/tcp';
import type { FakeProcess } from './process.fake';

/** The hub's end of an in-memory connection. */
export interface FakeTcpClient {
  /** Resolves with all received text once either end has closed. */
  closed: Promise<string>;
  isClosed(): boolean;
  getReceivedText(): string;
  send(data: string | Uint8Array): void;
  close(): void;
}

export function connectFakeClient(
  appProcess: FakeProcess,
  onConnection: TcpListenOptions['onConnection'],
  remoteAddress: string,
  openClients: Set<FakeTcpClient>,
): FakeTcpClient {
  const chunks: Uint8Array[] = [];
  let isClosed = false;
  let resolveClosed: (text: string) => void;

  function receiveBytes(bytes: Uint8Array): void {
    if (!isClosed && appProcess.isAlive()) {
      chunks.push(Buffer.from(bytes));
    }
  }

  const client: FakeTcpClient = {
    closed: new Promise(resolve => {
      resolveClosed = resolve;
    }),
    isClosed: () => isClosed,
    getReceivedText: () => Buffer.concat(chunks).toString(),

    send(data) {
      if (!isClosed) {
        listener.onData(typeof data === 'string' ? Buffer.from(data) : data);
      }
    },

    close() {
      if (!isClosed) {
        isClosed = true;
        openClients.delete(client);
        appProcess.run(() => listener.onClose());
        resolveClosed(client.getReceivedText());
      }
    },
  };

  openClients.add(client);
  const listener = onConnection({
    remoteAddress,
    write: receiveBytes,
    end(bytes) {
      receiveBytes(bytes);
      client.close();
    },
    destroy: client.close,
  });
  return client;
}
