import type { PickedFile } from '@/services/file-types';

import { ImportError } from './import-error';

const MAX_FILE_MB = 50;
// No progress file within the size limit has more of these, and parsing millions would exhaust the heap.
const MAX_TOKEN_COUNTS = { '[': 250_000, '{': 250_000, ',': 3_500_000 };
// An opening brace in UTF-16, after any byte-order mark, decoded as UTF-8.
const UTF_16_PATTERN = /^\uFFFD{0,2}\0?\{\0/;

function exceedsCount(text: string, token: string, maxCount: number): boolean {
  let index = -1;
  for (let count = 0; count <= maxCount; count += 1) {
    index = text.indexOf(token, index + 1);
    if (index < 0) return false;
  }
  return true;
}

/** Rejects with an `ImportError` unless `file` holds JSON of a size that is safe to parse. */
export async function readJson(file: PickedFile): Promise<unknown> {
  if (file.size > MAX_FILE_MB * 1e6) throw new ImportError('tooLarge', { limit: MAX_FILE_MB });
  // Trimming also removes a byte-order mark.
  const text = (await file.text().catch(() => Promise.reject(new ImportError('unreadable')))).trim();
  if (UTF_16_PATTERN.test(text)) throw new ImportError('encoding');
  if (Object.entries(MAX_TOKEN_COUNTS).some(([token, maxCount]) => exceedsCount(text, token, maxCount))) {
    throw new ImportError('foreign');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(text === '' || text.startsWith('{') ? 'incomplete' : 'foreign');
  }
}
