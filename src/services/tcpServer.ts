import type {
  TcpListenOptions,
  TcpListenResult,
  TcpServer,
} from '../types/tcp';
import { createTaskQueue, type EnqueueTask } from '../utils/createTaskQueue';
import { waitMs } from '../utils/timing';
import { attachTcpConnection } from './tcpConnection';
import { SingleUseServer } from './tcpSingleUseServer';

/** Android can hold a port briefly after its socket has closed. */
const BIND_ATTEMPT_COUNT = 3;
const BIND_RETRY_DELAY_MS = 100;

/** The library's errors have no `code`, only the Java exception's message. */
const PORT_IN_USE_PATTERN = /EADDRINUSE|Address already in use/i;

function bindOnce(
  options: TcpListenOptions,
  enqueue: EnqueueTask,
): Promise<TcpListenResult> {
  return new Promise(resolve => {
    let state: 'binding' | 'listening' | 'closed' = 'binding';
    // With the default, the library closes as soon as a client stops sending.
    const server = new SingleUseServer({ allowHalfOpen: true });

    function closeServer(): Promise<void> {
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
        listener: { close: () => enqueue(closeServer) },
      });
    });
  });
}

async function bindWithRetry(
  options: TcpListenOptions,
  enqueue: EnqueueTask,
): Promise<TcpListenResult> {
  for (let attempt = 1; ; attempt += 1) {
    const result = await bindOnce(options, enqueue);
    if (result.status !== 'portInUse' || attempt === BIND_ATTEMPT_COUNT) {
      return result;
    }
    await waitMs(BIND_RETRY_DELAY_MS);
  }
}

export function createTcpServer(): TcpServer {
  // The native module binds and closes on two threads, in no defined order.
  const enqueue = createTaskQueue();

  return {
    async listen(options) {
      // For an empty host the library binds every interface.
      if (options.host === '' || options.host === '0.0.0.0') {
        return { status: 'failed' };
      }
      return enqueue(() => bindWithRetry(options, enqueue));
    },
  };
}
