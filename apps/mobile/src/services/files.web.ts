import type { DocumentPickerAsset } from 'expo-document-picker';

import type { ChosenFile } from './file-choice';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. */
export async function handOverJsonFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export function openPicked({ file }: DocumentPickerAsset): ChosenFile {
  if (!file) throw new Error('The browser gave no file');
  return { bytes: file.size, text: () => file.text() };
}
