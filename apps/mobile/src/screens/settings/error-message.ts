import type { TFunction } from 'i18next';

import { ImportError } from '@/backup/import-error';
import { StorageError } from '@/storage/storage-error';

/** Tells the player why an export, an import or a reset failed. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof ImportError) return t(`storage.refused.${error.reason}`, error.details);
  const kind = error instanceof StorageError ? error.kind : 'other';
  return t(kind === 'newer' ? 'storage.fault.newer' : `storage.stopped.${kind}`);
}

export function getDamageMessage(t: TFunction, lostSessionCount: number): string {
  return lostSessionCount > 0
    ? t('storage.fault.lost', { count: lostSessionCount })
    : t('storage.fault.damaged');
}
