import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import handleRequest from 'serve-handler';

import { APP_ROOT } from './production-bundles';

/** Writes a minified web build to `<projectDirectory>/dist`. */
export function exportWebBuild(projectDirectory: string): void {
  execSync(`npm run expo -- export -p web --output-dir dist ${projectDirectory}`, {
    cwd: APP_ROOT,
    stdio: 'pipe',
  });
}

/** Serves `<projectDirectory>/dist` on a free loopback port until the process exits, and returns its URL. */
export async function serveWebBuild(projectDirectory: string): Promise<string> {
  const options = {
    public: join(APP_ROOT, projectDirectory, 'dist'),
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => handleRequest(request, response, options));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
