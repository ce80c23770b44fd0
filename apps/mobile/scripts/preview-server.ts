import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import handleRequest from 'serve-handler';

import { APP_ROOT } from './production-bundles';

/** Serves the output of `npm run build:preview` on a free loopback port until the process exits. Returns its URL. */
export async function servePreview(): Promise<string> {
  const options = {
    public: join(APP_ROOT, 'dev/dist'),
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => handleRequest(request, response, options));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
