import { readFileSync } from 'node:fs';

import type { Phone } from './phone';

export const SMALL_EXPORT = readFileSync(`${__dirname}/../test/fixtures/export-v1.json`, 'utf8');

/** Taps Import progress in Settings, and selects a file that holds `contents`. */
export async function selectImportFile(phone: Phone, contents: string) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.id('import').click()]);
  await chooser.setFiles({
    name: 'progress.json',
    mimeType: 'application/json',
    buffer: Buffer.from(contents),
  });
}
