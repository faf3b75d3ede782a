import type TcpSocket from 'react-native-tcp-socket';
import type { TcpListenOptions } from '../types/tcp';

/** Hands `socket` to `onConnection`, and forwards its events to the listener. */
export function attachTcpConnection(
  socket: TcpSocket.Socket,
  onConnection: TcpListenOptions['onConnection'],
): void {
  // A native write after the close ends the app, and `socket.destroyed` stays false.
  let state: 'open' | 'ending' | 'closed' = 'open';

  const listener = onConnection({
    remoteAddress: socket.remoteAddress ?? '',
    write(bytes) {
      if (state === 'open') {
        socket.write(bytes);
      }
    },
    end(bytes) {
      if (state === 'open') {
        state = 'ending';
        // Only `end` with data waits for the writes before it closes.
        socket.end(bytes);
      }
    },
    destroy() {
      if (state !== 'closed') {
        state = 'closed';
        socket.destroy();
      }
    },
  });

  socket.on('data', data => {
    // The data is a string only after `setEncoding`, which is never called.
    if (state === 'open' && typeof data !== 'string') {
      listener.onData(data);
    }
  });
  // The library has already destroyed the socket, and `close` follows.
  socket.on('error', () => {
    state = 'closed';
  });
  socket.once('close', () => {
    state = 'closed';
    listener.onClose();
  });
}
