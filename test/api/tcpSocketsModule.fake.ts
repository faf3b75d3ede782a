import { Buffer } from 'buffer';
import { DeviceEventEmitter } from 'react-native';

const EVENT_NAMES = [
  'close',
  'connect',
  'connection',
  'data',
  'end',
  'error',
  'listening',
  'written',
];

export interface NativeClient {
  receivedText: string;
  isClosed: boolean;
  isWriteFailing: boolean;
  send(text: string): void;
  /** Sends FIN and keeps reading. */
  stopSending(): void;
}

function emit(eventName: string, event: object): void {
  DeviceEventEmitter.emit(eventName, event);
}

/**
 * The Android module of react-native-tcp-socket. Calls take effect on worker
 * threads, modeled as queues that `runThreads` empties in the least favorable
 * order. A call that would end the app throws.
 */
export function createFakeTcpSocketsModule() {
  const servers = new Map<number, { host: string; port: number }>();
  const clients = new Map<number, NativeClient>();
  const poolTasks: (() => void)[] = [];
  const writeTasks: (() => void)[] = [];
  const bindErrors: string[] = [];
  let lastClientId = 0;

  function bind(id: number, host: string, port: number): void {
    const isBound = [...servers.values()].some(other => other.port === port);
    const error = isBound ? 'Address already in use' : bindErrors.shift();
    if (error) {
      emit('error', { id, error });
      return;
    }
    servers.set(id, { host, port });
    emit('listening', {
      id,
      connection: { localAddress: host, localPort: port, localFamily: 'IPv4' },
    });
  }

  function closeClient(id: number): void {
    poolTasks.push(() => {
      const client = clients.get(id);
      if (client) {
        clients.delete(id);
        client.isClosed = true;
        emit('close', { id, hadError: false });
      }
    });
  }

  const nativeModule = {
    addListener() {},
    removeListeners() {},
    listen(id: number, { host, port }: { host: string; port: number }) {
      poolTasks.push(() => bind(id, host, port));
    },
    close(id: number) {
      poolTasks.push(() => {
        if (!servers.delete(id)) {
          throw new Error(`No server socket with id ${id}`);
        }
        emit('close', { id, hadError: false });
      });
    },
    write(id: number, base64: string, msgId: number) {
      const client = clients.get(id);
      if (!client) {
        throw new Error(`No socket with id ${id}`);
      }
      writeTasks.push(() => {
        if (client.isClosed || client.isWriteFailing) {
          emit('written', { id, msgId, err: 'Broken pipe' });
          emit('error', { id, error: 'Broken pipe' });
        } else {
          client.receivedText += Buffer.from(base64, 'base64').toString();
          emit('written', { id, msgId, err: null });
        }
      });
    },
    end: closeClient,
    destroy: closeClient,
  };

  function connect(remoteAddress = '192.0.2.10'): NativeClient {
    const id = --lastClientId;
    const client: NativeClient = {
      receivedText: '',
      isClosed: false,
      isWriteFailing: false,
      send: text =>
        emit('data', { id, data: Buffer.from(text).toString('base64') }),
      stopSending: () => emit('end', { id }),
    };
    clients.set(id, client);
    const [serverId] = servers.keys();
    emit('connection', {
      id: serverId,
      info: { id, connection: { remoteAddress } },
    });
    return client;
  }

  /** The newest pool task runs first, and a close overtakes every write. */
  async function runThreads(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    while (poolTasks.length + writeTasks.length > 0) {
      (poolTasks.pop() ?? writeTasks.shift())?.();
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  return {
    nativeModule,
    /** The messages with which the next binds fail. */
    bindErrors,
    connect,
    runThreads,
    getBoundAddresses: () => [...servers.values()],
    failServers: (error: string) =>
      servers.forEach((_, id) => emit('error', { id, error })),
    getSubscriptionCount: () =>
      EVENT_NAMES.reduce(
        (sum, name) => sum + DeviceEventEmitter.listenerCount(name),
        0,
      ),
  };
}
