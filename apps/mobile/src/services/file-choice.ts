import { getDocumentAsync } from 'expo-document-picker';

import { openPicked } from './files';

export interface ChosenFile {
  bytes: number;
  text(): Promise<string>;
}

// Mail and cloud apps label a JSON file in any of these ways.
const JSON_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

/** Opens the document picker. Null if the player chose nothing. */
export async function chooseJsonFile(): Promise<ChosenFile | null> {
  const { assets } = await getDocumentAsync({ type: JSON_TYPES, base64: false });
  return assets?.[0] ? openPicked(assets[0]) : null;
}
