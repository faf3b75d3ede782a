import type {
  TcpConnection,
  TcpListener,
  TcpListenOptions,
} from '../../src/types/tcp';

export const LAN_ADDRESS = '192.0.2.20';

/** Loads the adapter and the library's real JavaScript over a new fake native module. */
export function loadTcpAdapter() {
  jest.resetModules();
  const {
    NativeModules,
  }: typeof import('react-native') = require('react-native');
  const {
    createFakeTcpSocketsModule,
  }: typeof import('./tcpSocketsModule.fake') = require('./tcpSocketsModule.fake');
  const android = createFakeTcpSocketsModule();
  // The library reads its native module at import.
  NativeModules.TcpSockets = android.nativeModule;
  const {
    createTcpServer,
  }: typeof import('../../src/services/tcpServer') = require('../../src/services/tcpServer');

  const server = createTcpServer();
  const connections: TcpConnection[] = [];
  const connectionListener = { onData: jest.fn(), onClose: jest.fn() };
  const options: TcpListenOptions = {
    host: LAN_ADDRESS,
    port: 2323,
    onError: jest.fn(),
    onConnection(connection) {
      connections.push(connection);
      return connectionListener;
    },
  };

  /** Runs the native threads and the adapter's retry timers, then awaits `promise`. */
  async function settle<Result>(promise: Promise<Result>): Promise<Result> {
    await android.runThreads();
    while (jest.getTimerCount() > 0) {
      await jest.advanceTimersToNextTimerAsync();
      await android.runThreads();
    }
    return promise;
  }

  async function startListening(): Promise<TcpListener> {
    const result = await settle(server.listen(options));
    if (result.status !== 'listening') {
      throw new Error(`listen resolved with status ${result.status}`);
    }
    return result.listener;
  }

  return {
    android,
    server,
    options,
    connections,
    connectionListener,
    settle,
    startListening,
  };
}
