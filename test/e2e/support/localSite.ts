import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders } from 'node:http';
import { findFreePort } from '../../../dev/findFreePort';

/** A real web server on another origin than the preview. */
export interface LocalSite {
  url: string;
  heading: string;
  status: number;
  headers: OutgoingHttpHeaders;
  /** Listens on the same port each time. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Registers the hooks that start a site before each test and stop it after. */
export function setUpLocalSite(): LocalSite {
  const server = createServer((_request, response) => {
    response.writeHead(site.status, {
      'Cache-Control': 'no-store',
      'Content-Type': 'text/html',
      ...site.headers,
    });
    response.end(`<!doctype html><h1>${site.heading}</h1>`);
  });

  const site: LocalSite = {
    url: '',
    heading: '',
    status: 200,
    headers: {},
    async start() {
      const port = Number(new URL(site.url).port);
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };

  beforeEach(async () => {
    site.url = `http://127.0.0.1:${await findFreePort()}/`;
    site.heading = 'Room 4 is free';
    site.status = 200;
    site.headers = {};
    await site.start();
  });
  afterEach(() => site.stop());
  return site;
}
