import { isDeepStrictEqual } from 'node:util';

import { bundleFaults } from './bundle-faults';
import { formatMegabytes } from './format-megabytes';
import { LICENCES_FILE, licencesIn } from './licences/list';
import { exportProductionBundles, readJsonFile } from './production-bundles';

const bundles = exportProductionBundles();

for (const { platform, sources, codeBytes, assetBytes } of bundles) {
  console.log(
    `${platform}: ${formatMegabytes(codeBytes)} of code from ${sources.length} files, ${formatMegabytes(assetBytes)} of assets`,
  );
}

const faults = bundles.flatMap(({ platform, sources }) =>
  bundleFaults(sources).map((fault) => `The ${platform} bundle ${fault}`),
);
if (!isDeepStrictEqual(readJsonFile(LICENCES_FILE), licencesIn(bundles))) {
  faults.push('The licence list is stale. Run `npm run make:licences` in apps/mobile.');
}

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Both bundles hold store billing and no development code, and the licence list is current.');
}
