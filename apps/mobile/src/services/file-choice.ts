import { getDocumentAsync } from 'expo-document-picker';

import { JSON_MIME_TYPE, type PickedFile } from './file-types';
import { openPickedFile } from './files';

// Mail and cloud apps give a JSON file any of these types.
const MIME_TYPES = [JSON_MIME_TYPE, 'text/plain', 'application/octet-stream'];

/** Opens the document picker. Resolves to null if it is cancelled. */
export async function chooseJsonFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: MIME_TYPES, base64: false });
  return assets?.[0] ? openPickedFile(assets[0]) : null;
}
