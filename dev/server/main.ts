import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { PREVIEW_HOST, SAMPLE_PATH } from '../previewProtocol';
import { createApiRelay } from './createApiRelay';
import { BUNDLE_URL, createBundler } from './createBundler';
import { handleRequest } from './handleRequest';

const DEFAULT_PORT = 8080;
const DEFAULT_API_PORT = 2323;

async function startServer(): Promise<void> {
  const apiPort = Number(process.env.API_PORT || DEFAULT_API_PORT);
  console.log('Building the preview. The first build takes about a minute.');
  const bundler = await createBundler();

  const server = createServer();
  server.listen(Number(process.env.PORT || DEFAULT_PORT), PREVIEW_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const origin = `http://${PREVIEW_HOST}:${port}`;

  server.on('request', (request, response) => {
    handleRequest(request, response, { origin, apiPort, bundler }).catch(
      (error: Error) => response.destroy(error),
    );
  });
  await createApiRelay({ server, origin, apiPort, log: console.log });

  // Build before announcing the address, so that the first visit is fast.
  await (await fetch(origin + BUNDLE_URL)).arrayBuffer();
  console.log(`\nSample page to enter in Setup: ${origin}${SAMPLE_PATH}`);
  console.log(`Sconce preview: ${origin}/\n`);
}

// Only `startPreview` has a channel to this process. It closes when the parent exits.
process.on('disconnect', () => process.exit());

startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `${error.message}. Set PORT to a free port.`
      : error,
  );
  process.exit(1);
});
