import { createFakeProcess } from '../../dev/process.fake';
import {
  connectFakeClient,
  type FakeTcpClient,
} from '../../dev/tcpClient.fake';
import {
  createHttpServer,
  type HttpServer,
} from '../../src/api/http/createHttpServer';

/** A server whose response body is the request that it read. */
export function createEchoServer(): HttpServer {
  return createHttpServer(async request => ({ status: 200, body: request }));
}

export function connectToServer(
  server: HttpServer,
  remoteAddress = '192.0.2.10',
): FakeTcpClient {
  return connectFakeClient(
    createFakeProcess(),
    server.acceptConnection,
    remoteAddress,
    new Set(),
  );
}

/** Sends each packet on one connection, and returns all that the server answered. */
export async function exchangePackets(
  packets: (string | Uint8Array)[],
  server = createEchoServer(),
): Promise<string> {
  const client = connectToServer(server);
  packets.forEach(packet => client.send(packet));
  await jest.advanceTimersByTimeAsync(0);
  client.close();
  return client.getReceivedText();
}
