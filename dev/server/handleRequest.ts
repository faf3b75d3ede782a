import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { PROBE_PATH } from '../previewProtocol';
import { BUNDLE_PATH, SOURCE_MAP_PATH, type Bundler } from './createBundler';
import { probePage } from './probePage';
import { renderPreviewPage } from './renderPreviewPage';
import { findStaticFile } from './staticFiles';

export interface RequestContext {
  origin: string;
  apiPort: number;
  bundler: Bundler;
}

function sendText(
  response: ServerResponse,
  status: number,
  message: string,
): void {
  response.writeHead(status, { 'Content-Type': 'text/plain' }).end(message);
}

async function handleProbe(
  request: IncomingMessage,
  response: ServerResponse,
  origin: string,
): Promise<void> {
  // Any other site could use the probe to scan the developer's network.
  if (request.method !== 'POST' || request.headers.origin !== origin) {
    sendText(response, 403, `Only a POST from ${origin} is accepted`);
    return;
  }
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());
  const result = await probePage(await text(request), abortController.signal);
  response.writeHead(200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(result));
}

function isBundlerPath(pathname: string): boolean {
  return (
    pathname === BUNDLE_PATH ||
    pathname === SOURCE_MAP_PATH ||
    pathname.startsWith('/assets/')
  );
}

export async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  { origin, apiPort, bundler }: RequestContext,
): Promise<void> {
  const { host, pathname, search } = new URL(request.url ?? '/', origin);
  const staticFile = findStaticFile(pathname);

  if (staticFile) {
    const content = await readFile(staticFile.filePath);
    response.writeHead(200, { 'Content-Type': staticFile.contentType });
    response.end(content);
  } else if (request.headers.host !== host) {
    // The probe, the relay and the saved state all belong to one origin.
    response.writeHead(307, { Location: origin + pathname + search }).end();
  } else if (pathname === '/') {
    response.writeHead(200, {
      'Content-Type': 'text/html; charset=utf-8',
      'X-Frame-Options': 'DENY',
    });
    response.end(renderPreviewPage(apiPort));
  } else if (pathname === PROBE_PATH) {
    await handleProbe(request, response, origin);
  } else if (isBundlerPath(pathname)) {
    bundler.metroServer.processRequest(request, response, error =>
      sendText(response, error ? 500 : 404, error?.message ?? 'Not found'),
    );
  } else {
    sendText(response, 404, 'Not found');
  }
}
