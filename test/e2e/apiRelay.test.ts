import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { WebSocket } from 'ws';
import { findFreePort } from '../../dev/findFreePort';
import { createApiRelay, type ApiRelay } from '../../dev/server/createApiRelay';
import { runCurl } from './support/curl';

const log = jest.fn();
let server: Server;
let relay: ApiRelay;
let origin: string;
let apiPort: number;

beforeEach(async () => {
  const port = await findFreePort();
  server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${port}`;
  apiPort = await findFreePort();
  log.mockClear();
  relay = await createApiRelay({ server, origin, apiPort, log });
});

afterEach(async () => {
  await relay.close();
  await once(server.close(), 'close');
});

test('with no preview open, the terminal says so', () => {
  expect(log).toHaveBeenCalledWith(
    expect.stringContaining('No preview is open'),
  );
});

test('with no preview open, curl gets a 503 that says so', async () => {
  expect(await runCurl('GET', apiPort, '/api/status')).toMatchObject({
    status: 503,
    body: { error: expect.stringContaining('No preview is open') },
  });
});

test('a page of another origin cannot connect to the relay', async () => {
  const webSocket = new WebSocket(`${origin}/relay`, {
    origin: 'http://127.0.0.1:1',
  });

  const [error] = await once(webSocket, 'error');

  expect(error.message).toContain('401');
});
