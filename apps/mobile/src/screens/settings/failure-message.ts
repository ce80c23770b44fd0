import type { TFunction } from 'i18next';

import { FILE_LIMIT_MB, FileRefusal } from '@/state/progress-file';
import { StorageFault } from '@/state/stored/shelf';

/** Why an export, an import or a reset did not happen. */
export function whyItStopped(t: TFunction, error: unknown): string {
  if (error instanceof FileRefusal) {
    return t(`storage.refused.${error.reason}`, { limit: FILE_LIMIT_MB, ...error.place });
  }
  const kind = error instanceof StorageFault ? error.kind : 'other';
  return t(kind === 'newer' ? 'storage.fault.newer' : `storage.stopped.${kind}`);
}
