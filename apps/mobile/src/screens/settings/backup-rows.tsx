import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { useAppSelector } from '@/state/hooks';
import { selectDamage, selectStorageError } from '@/state/storage-status';

import { getDamageMessage } from './error-message';
import { ExportRow } from './export-row';
import { ImportRow } from './import-row';
import { RestoreOffer } from './restore-offer';
import { SettingsRow } from './settings-row';

export function BackupRows(): ReactNode {
  const { t } = useTranslation();
  const error = useAppSelector(selectStorageError);
  const damage = useAppSelector(selectDamage);
  return (
    <>
      {error && (
        <SettingsRow
          icon={TriangleAlert}
          color="warn"
          title={t('storage.faultTitle')}
          detail={t(`storage.fault.${error.kind}`)}
        />
      )}
      {damage && (
        <SettingsRow
          icon={TriangleAlert}
          color="warn"
          title={t('storage.damageTitle')}
          detail={getDamageMessage(t, damage.lostSessionCount)}
        />
      )}
      <RestoreOffer />
      <ExportRow />
      <ImportRow />
    </>
  );
}
