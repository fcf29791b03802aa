import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const OFFER_PATH = '/offered';

export interface Site {
  url: string;
  /** Serves these bytes at the address returned, in the place of those offered before. */
  offer(bytes: Buffer): string;
  close(): void;
}

/** A plain file server on a free loopback port, with no special headers. */
export async function serve(directory: string): Promise<Site> {
  const files = sirv(directory, { dev: true });
  let offered: Buffer | undefined;
  const server = createServer((request, response) =>
    request.url === OFFER_PATH ? response.end(offered) : files(request, response),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    offer: (bytes) => {
      offered = bytes;
      return OFFER_PATH;
    },
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
