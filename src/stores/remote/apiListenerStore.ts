import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../constants/limits';
import type { ReadableStore } from '../../types/store';
import type {
  TcpConnection,
  TcpConnectionListener,
  TcpListener,
  TcpServer,
} from '../../types/tcp';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { logFailure } from '../../utils/logFailure';
import { watchState } from '../../utils/watchState';
import type { EnvironmentStore } from '../environmentStore';
import type { StorageStore } from '../storageStore';

const BIND_RETRY_DELAY_MS = 5 * SECOND_MS;

export type ApiListenerStatus =
  | 'off'
  | 'noNetwork'
  | 'listening'
  | 'portInUse'
  | 'failed';

export interface ApiListenerState {
  status: ApiListenerStatus;
  /** `performance.now()` of the last authorized request. */
  lastRequestAt: number | null;
}

interface ConnectionHandler {
  acceptConnection(connection: TcpConnection): TcpConnectionListener;
  closeConnections(): void;
}

/** Keeps one socket bound to the current LAN address and the saved port. */
export interface ApiListenerStore extends ReadableStore<ApiListenerState> {
  start(handler: ConnectionHandler): void;
  recordRequest(): void;
}

interface Dependencies {
  storage: StorageStore;
  environment: EnvironmentStore;
  tcpServer: TcpServer;
  deadlines: DeadlineGroup;
}

export function createApiListenerStore({
  storage,
  environment,
  tcpServer,
  deadlines,
}: Dependencies): ApiListenerStore {
  const store = createStore<ApiListenerState>(() => ({
    status: 'off',
    lastRequestAt: null,
  }));

  function start(handler: ConnectionHandler): void {
    const enqueue = createTaskQueue();
    const retry = deadlines.create(rebindSocket);
    let listener: TcpListener | null = null;

    function setStatus(status: ApiListenerStatus): void {
      store.setState({ status });
      const needsRetry = status === 'portInUse' || status === 'failed';
      retry.schedule(needsRetry ? BIND_RETRY_DELAY_MS : Infinity);
    }

    function handleError(error: unknown): void {
      logFailure('API listener', error);
      setStatus('failed');
    }

    async function unbindSocket(): Promise<void> {
      const closingListener = listener;
      listener = null;
      await closingListener?.close();
      handler.closeConnections();
    }

    async function bindSocket(): Promise<ApiListenerStatus> {
      const { apiEnabled, apiPort } = storage.getValues();
      const { lanAddress } = environment.getState();
      if (!apiEnabled) {
        return 'off';
      }
      if (lanAddress === null) {
        return 'noNetwork';
      }
      const result = await tcpServer.listen({
        host: lanAddress,
        port: apiPort,
        onConnection: connection => handler.acceptConnection(connection),
        onError: handleError,
      });
      if (result.status === 'listening') {
        listener = result.listener;
      }
      return result.status;
    }

    function rebindSocket(): void {
      enqueue(() =>
        unbindSocket().then(bindSocket).then(setStatus, handleError),
      );
    }

    rebindSocket();
    watchState(
      storage,
      ({ values }) => [values.apiEnabled, values.apiPort],
      rebindSocket,
    );
    watchState(environment, state => state.lanAddress, rebindSocket);
  }

  return {
    ...store,
    start,
    recordRequest: () => store.setState({ lastRequestAt: performance.now() }),
  };
}
