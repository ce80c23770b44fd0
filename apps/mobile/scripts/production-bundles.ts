import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const APP_ROOT = join(__dirname, '..');
export const WORKSPACE_ROOT = join(APP_ROOT, '../..');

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

function sumFileSizes(directory: string, files: string[]): number {
  return [...new Set(files)].reduce((total, file) => total + statSync(join(directory, file)).size, 0);
}

/** Exports the production bundle of each of `platforms` to `<projectDirectory>/dist`. */
export function exportProductionBundles(
  projectDirectory = '.',
  platforms = ['ios', 'android'],
): ProductionBundle[] {
  const outputDirectory = join(APP_ROOT, projectDirectory, 'dist');
  // Hermes ships no compiler for Arm Linux.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  const options = `-p ${platforms.join(' -p ')} --source-maps ${format} --output-dir dist`;
  execSync(`npm run expo -- export ${options} ${projectDirectory}`, { cwd: APP_ROOT });
  const { fileMetadata } = readJsonFile<ExportMetadata>(outputDirectory, 'metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    sources: readJsonFile<{ sources: string[] }>(outputDirectory, `${bundle}.map`).sources,
    codeBytes: sumFileSizes(outputDirectory, [bundle]),
    assetBytes: sumFileSizes(
      outputDirectory,
      assets.map(({ path }) => path),
    ),
  }));
}
