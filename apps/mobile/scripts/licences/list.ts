import { execSync } from 'node:child_process';
import { join } from 'node:path';

import type { Licence } from '@/screens/licences/licence-card';

import { APP_ROOT, WORKSPACE_ROOT, type ProductionBundle } from '../production-bundles';
import { BEYOND_NPM } from './beyond-npm';
import { packageNotices, statedNotices, type LicenceNotice } from './notices';

export const LICENCES_FILE = join(APP_ROOT, 'src/screens/licences/licences.json');

// The app ships a generated subset of this font, so no source map lists its package.
const JAPANESE_FONT_PACKAGE = join(WORKSPACE_ROOT, 'node_modules/@expo-google-fonts/m-plus-rounded-1c');

const PACKAGE_FOLDER = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

function bundledPackages({ sources }: ProductionBundle): string[] {
  return sources
    .flatMap((source) => source.match(PACKAGE_FOLDER) ?? [])
    .map((folder) => join(WORKSPACE_ROOT, folder));
}

/** Native code is linked whether or not any JavaScript imports it. */
function linkedPackages({ platform }: ProductionBundle): string[] {
  const ask = <T>(command: string): T =>
    JSON.parse(
      execSync(`npx expo-modules-autolinking ${command} -p ${platform} --json`, {
        cwd: APP_ROOT,
        encoding: 'utf8',
      }),
    );
  const modules = ask<Record<string, { path: string }>>('search');
  const { dependencies } = ask<{ dependencies: Record<string, { root: string }> }>('react-native-config');
  return [
    ...Object.values(modules).map(({ path }) => path),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}

/** Groups notices whose `field` differs only in case, spacing or punctuation. */
function alikeIn(field: 'terms' | 'copyright', notices: LicenceNotice[]): LicenceNotice[][] {
  const groups = new Map<string, LicenceNotice[]>();
  for (const notice of notices) {
    const key = notice[field].toLowerCase().replace(/\W/g, '');
    groups.set(key, [...(groups.get(key) ?? []), notice]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/** Each distinct text once, the most used first. */
export function gatherLicences(notices: LicenceNotice[]): Licence[] {
  const sortKey = ({ library, copyright, terms }: LicenceNotice): string =>
    `${library} ${copyright} ${terms}`;
  const sorted = [...notices].sort((a, b) => sortKey(a).localeCompare(sortKey(b), 'en'));
  return alikeIn('terms', sorted).map((sharing) => ({
    name: sharing[0].licence,
    credits: alikeIn('copyright', sharing).map((held) => ({
      libraries: [...new Set(held.map(({ library }) => library))],
      copyright: held[0].copyright,
    })),
    terms: sharing[0].terms,
  }));
}

export function licencesIn(bundles: ProductionBundle[]): Licence[] {
  const packageDirectories = new Set([
    JAPANESE_FONT_PACKAGE,
    ...bundles.flatMap(bundledPackages),
    ...bundles.flatMap(linkedPackages),
  ]);
  return gatherLicences([
    ...[...packageDirectories].flatMap(packageNotices),
    ...BEYOND_NPM.flatMap((library) => statedNotices(...library)),
  ]);
}
