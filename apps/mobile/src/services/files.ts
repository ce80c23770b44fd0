import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { JSON_MIME_TYPE, type PickedFile, type TextFile } from './file-types';

// The directory picker rejects when it is cancelled, with one code on Android and another on iOS.
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function getUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = name;
  for (let suffix = 2; usedNames.has(candidate); suffix += 1)
    candidate = name.replace('.json', `-${suffix}.json`);
  return candidate;
}

/** Saves into a directory that the player picks. Resolves to false if the picker is cancelled. */
export async function saveJsonFile({ name, text }: TextFile): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code: string }) =>
    CANCELLATION_CODES.includes(error.code) ? null : Promise.reject(error),
  );
  directory?.createFile(getUnusedName(directory, name), JSON_MIME_TYPE).write(text);
  return directory !== null;
}

/** The file stays in the cache, since the receiving app may read it much later. */
async function openShareSheet({ name, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

/** Null on a platform without a share sheet. */
export const shareJsonFile: typeof openShareSheet | null = openShareSheet;

export function openPickedFile({ uri }: DocumentPickerAsset): PickedFile {
  return new File(uri);
}
