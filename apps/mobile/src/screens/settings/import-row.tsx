import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { IconRow } from '@/components/icon-row';
import { toast } from '@/components/toasts';
import { chooseJsonFile } from '@/services/file-choice';
import { mergeSessions } from '@/state/history';
import { useAppDispatch } from '@/state/hooks';
import { inspectProgressFile, type IncomingProgress } from '@/state/transfer-actions';

import { FileFindings } from './file-findings';
import { HeadwayDialog } from './headway-dialog';
import { useErrand } from './use-errand';

export function ImportRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [headway, run] = useErrand();
  const [offered, setOffered] = useState<IncomingProgress | null>(null);

  const choose = (): void =>
    run(t('storage.import.checking'), async (onHeadway) => {
      const file = await chooseJsonFile();
      if (!file) return;
      const found = await dispatch(inspectProgressFile(file, onHeadway));
      if (found.newCount > 0) setOffered(found);
      else toast('info', t(found.sessions.length > 0 ? 'storage.import.nothingNew' : 'storage.import.empty'));
    });
  const accept = ({ sessions }: IncomingProgress): void => {
    setOffered(null);
    run(t('storage.import.working'), async (onHeadway) => {
      const count = await dispatch(mergeSessions(sessions, onHeadway));
      toast('success', t('storage.import.done', { count }));
    });
  };

  return (
    <>
      <IconRow
        testID="import"
        icon={Download}
        title={t('storage.import.title')}
        detail={t('storage.import.detail')}
        onPress={choose}
      />
      {headway && <HeadwayDialog {...headway} />}
      {offered && (
        <Dialog
          title={t('storage.import.question')}
          action={t('storage.import.action')}
          onConfirm={() => accept(offered)}
          onCancel={() => setOffered(null)}
        >
          <FileFindings {...offered} />
        </Dialog>
      )}
    </>
  );
}
