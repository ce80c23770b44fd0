import { buildSync } from 'esbuild';
import { spawn, type IOType } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { APP_ROOT } from './production-bundles';

const BUNDLE_DIRECTORY = join(APP_ROOT, 'dev/dist/_expo/static/js/web');
// Jest and Babel allocate many short-lived objects, so a large young generation saves garbage collections.
const CHILD_ENV = {
  ...process.env,
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128`,
};

/** Runs an npm script, and resolves to whether it succeeded. */
async function runScript(command: string, stdout: IOType = 'inherit'): Promise<boolean> {
  const child = spawn(`npm run ${command}`, {
    shell: true,
    env: CHILD_ENV,
    stdio: ['ignore', stdout, 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

/** Each further Metro worker warms Babel up again, and Metro's minifier is much slower than esbuild's. */
async function exportPreview(): Promise<boolean> {
  const command = 'export:web -- --no-minify --max-workers 1 dev';
  if (!(await runScript(command, 'ignore'))) return false;
  buildSync({
    absWorkingDir: BUNDLE_DIRECTORY,
    entryPoints: ['./*.js'],
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
  return true;
}

async function runTests(): Promise<void> {
  const results = await Promise.all([runScript('test:unit'), exportPreview()]);
  const hasPassed = results.every(Boolean) && (await runScript('test:e2e'));
  process.exitCode = hasPassed ? 0 : 1;
}

void runTests();
