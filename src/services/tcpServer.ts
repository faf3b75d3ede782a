import type {
  TcpListenOptions,
  TcpListenResult,
  TcpServer,
} from '../types/tcp';
import { attachTcpConnection } from './tcpConnection';
import { SingleUseServer } from './tcpSingleUseServer';

/** Android can hold a port briefly after its socket has closed. */
const BIND_ATTEMPT_COUNT = 3;
const BIND_RETRY_DELAY_MS = 100;

/** The library's errors have no `code`, only the Java exception's message. */
const PORT_IN_USE_PATTERN = /EADDRINUSE|Address already in use/i;

type RunInOrder = <Result>(task: () => Promise<Result>) => Promise<Result>;

function bindOnce(
  options: TcpListenOptions,
  runInOrder: RunInOrder,
): Promise<TcpListenResult> {
  return new Promise(resolve => {
    let state: 'binding' | 'listening' | 'closed' = 'binding';
    // With the default, the library closes as soon as a client stops sending.
    const server = new SingleUseServer({ allowHalfOpen: true });

    function close(): Promise<void> {
      state = 'closed';
      return server.close().released;
    }

    server.on('connection', socket => {
      if (state === 'closed') {
        socket.destroy();
      } else {
        attachTcpConnection(socket, options.onConnection);
      }
    });
    server.on('error', error => {
      const previousState = state;
      state = 'closed';
      if (previousState === 'binding') {
        server.release();
        resolve({
          status: PORT_IN_USE_PATTERN.test(error.message)
            ? 'portInUse'
            : 'failed',
        });
      } else if (previousState === 'listening') {
        // The library has already closed the server.
        options.onError(error);
      }
    });
    server.listen({ host: options.host, port: options.port }, () => {
      state = 'listening';
      resolve({
        status: 'listening',
        listener: { close: () => runInOrder(close) },
      });
    });
  });
}

async function bindWithRetry(
  options: TcpListenOptions,
  runInOrder: RunInOrder,
): Promise<TcpListenResult> {
  for (let attempt = 1; ; attempt += 1) {
    const result = await bindOnce(options, runInOrder);
    if (result.status !== 'portInUse' || attempt === BIND_ATTEMPT_COUNT) {
      return result;
    }
    await new Promise<void>(resolve =>
      setTimeout(resolve, BIND_RETRY_DELAY_MS),
    );
  }
}

export function createTcpServer(): TcpServer {
  // The native module binds and closes on two threads, in no defined order.
  let lastTask: Promise<unknown> = Promise.resolve();
  const runInOrder: RunInOrder = task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };

  return {
    async listen(options) {
      // For an empty host the library binds every interface.
      if (options.host === '' || options.host === '0.0.0.0') {
        return { status: 'failed' };
      }
      return runInOrder(() => bindWithRetry(options, runInOrder));
    },
  };
}
