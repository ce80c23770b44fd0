import { buildSync } from 'esbuild';
import { join } from 'node:path';

import { APP_ROOT } from './production-bundles';

/** Returns the file at `entryPath`, which is relative to the app's root, and its imports as one script. */
export function bundleScript(entryPath: string): string {
  const entryPoints = [join(APP_ROOT, entryPath)];
  return buildSync({ entryPoints, bundle: true, minify: true, write: false }).outputFiles[0].text;
}
