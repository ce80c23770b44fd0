import type { DocumentPickerAsset } from 'expo-document-picker';

import { JSON_MIME_TYPE, type PickedFile, type TextFile } from './file-types';

const DOWNLOAD_START_TIMEOUT_MS = 60_000;

/** Downloads the file. */
export async function saveJsonFile({ name, text }: TextFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: JSON_MIME_TYPE }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_TIMEOUT_MS);
  return true;
}

export const shareJsonFile = null;

export function openPickedFile({ file, name }: DocumentPickerAsset): PickedFile {
  if (!file) throw new Error(`The picked asset "${name}" has no File object`);
  return file;
}
