import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ChosenFile } from './file-choice';

/** Opens the share sheet. The file stays in the cache, since the receiving app may read it much later. */
export async function handOverJsonFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function openPicked({ uri }: DocumentPickerAsset): ChosenFile {
  const file = new File(uri);
  return { bytes: file.size, text: () => file.text() };
}
