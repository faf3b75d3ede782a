import type { TcpConnection, TcpConnectionListener } from '../../types/tcp';
import { MAX_CONNECTION_COUNT } from './limits';
import {
  serveConnection,
  type RequestHandler,
  type ServedConnection,
} from './serveConnection';

export interface HttpServer {
  acceptConnection(connection: TcpConnection): TcpConnectionListener;
  closeConnections(): void;
}

export function createHttpServer(handleRequest: RequestHandler): HttpServer {
  // A Set iterates in insertion order, so its first connection is the oldest.
  const connections = new Set<ServedConnection>();

  function acceptConnection(connection: TcpConnection): TcpConnectionListener {
    connections.forEach(served => served.destroyIfOverdue());
    if (connections.size >= MAX_CONNECTION_COUNT) {
      const [oldest] = connections;
      oldest.destroy();
    }
    const served = serveConnection(connection, handleRequest, () =>
      connections.delete(served),
    );
    connections.add(served);
    return served;
  }

  return {
    acceptConnection,
    closeConnections: () => connections.forEach(served => served.destroy()),
  };
}
