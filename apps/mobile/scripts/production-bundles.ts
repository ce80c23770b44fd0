import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const APP_ROOT = join(__dirname, '..');
export const WORKSPACE_ROOT = join(APP_ROOT, '../..');

const OUTPUT = join(APP_ROOT, 'dist');

export interface ProductionBundle {
  platform: string;
  /** Every file that went in, from the workspace's root: `/apps/mobile/index.ts`. */
  sources: string[];
  codeBytes: number;
  assetBytes: number;
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export function readJsonFile<T>(...path: string[]): T {
  return JSON.parse(readFileSync(join(...path), 'utf8'));
}

function bytesOf(files: string[]): number {
  return [...new Set(files)].reduce((total, file) => total + statSync(join(OUTPUT, file)).size, 0);
}

/** Exports what the iOS and Android apps run, into dist/. */
export function exportProductionBundles(): ProductionBundle[] {
  // Hermes ships no compiler for Arm Linux.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  execSync(`npm run expo -- export -p ios -p android --source-maps ${format}`, { cwd: APP_ROOT });
  const { fileMetadata } = readJsonFile<ExportMetadata>(OUTPUT, 'metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    sources: readJsonFile<{ sources: string[] }>(OUTPUT, `${bundle}.map`).sources,
    codeBytes: bytesOf([bundle]),
    assetBytes: bytesOf(assets.map(({ path }) => path)),
  }));
}
