import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow } from '@/components/icon-row';
import { useAppSelector } from '@/state/hooks';

import { ExportRow } from './export-row';
import { ImportRow } from './import-row';

export function BackupRows(): ReactNode {
  const { t } = useTranslation();
  const fault = useAppSelector((state) => state.saving.fault);
  return (
    <>
      {fault && (
        <IconRow
          icon={TriangleAlert}
          color="warn"
          title={t('storage.faultTitle')}
          detail={t(`storage.fault.${fault.kind}`)}
        />
      )}
      <ExportRow />
      <ImportRow />
    </>
  );
}
