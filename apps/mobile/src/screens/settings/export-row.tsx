import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { IconRow } from '@/components/icon-row';
import { Text } from '@/components/ui/text';
import { handOverJsonFile } from '@/services/files';
import { useAppDispatch } from '@/state/hooks';
import { packProgress, type OutgoingProgress } from '@/state/transfer-actions';

import { HeadwayDialog } from './headway-dialog';
import { useErrand } from './use-errand';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [headway, run] = useErrand();
  const [withGaps, setWithGaps] = useState<OutgoingProgress | null>(null);

  const start = (): void =>
    run(t('storage.export.working'), async (onHeadway) => {
      const file = await dispatch(packProgress(onHeadway));
      if (file.missing > 0) setWithGaps(file);
      else await handOverJsonFile(file.name, file.text);
    });
  const goOn = ({ name, text }: OutgoingProgress): void => {
    setWithGaps(null);
    run(t('storage.export.working'), () => handOverJsonFile(name, text));
  };

  return (
    <>
      <IconRow
        testID="export"
        icon={Upload}
        title={t('storage.export.title')}
        detail={t('storage.export.detail')}
        onPress={start}
      />
      {headway && <HeadwayDialog {...headway} />}
      {withGaps && (
        <Dialog
          title={t('storage.export.gapsTitle')}
          action={t('storage.export.action')}
          onConfirm={() => goOn(withGaps)}
          onCancel={() => setWithGaps(null)}
        >
          <Text color="muted">{t('storage.export.gapsBody', { count: withGaps.missing })}</Text>
        </Dialog>
      )}
    </>
  );
}
