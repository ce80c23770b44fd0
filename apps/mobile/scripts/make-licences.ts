import { writeFileSync } from 'node:fs';

import { LICENCES_FILE, licencesIn } from './licences/list';
import { exportProductionBundles } from './production-bundles';

writeFileSync(LICENCES_FILE, `${JSON.stringify(licencesIn(exportProductionBundles()), null, 2)}\n`);
