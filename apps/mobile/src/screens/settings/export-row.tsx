import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';

import { exportProgress } from '@/backup/backup-actions';
import { displayToast } from '@/components/toasts';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { TextFile } from '@/services/file-types';
import { saveJsonFile, shareJsonFile } from '@/services/files';
import { useAppDispatch } from '@/state/hooks';

import { PlayerFacts } from './player-facts';
import { ProgressDialog } from './progress-dialog';
import { SettingsRow } from './settings-row';
import { useAsyncTask } from './use-async-task';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, runTask] = useAsyncTask();
  const [preparedFile, setPreparedFile] = useState<TextFile | null>(null);

  const saveFile = async (file: TextFile): Promise<void> => {
    if (await saveJsonFile(file)) displayToast('success', t('storage.export.saved'));
  };
  const prepareFile = (): void =>
    runTask(t('storage.export.working'), async (onProgress) => {
      const file = await dispatch(exportProgress(onProgress));
      if (!file) displayToast('info', t('storage.export.empty'));
      else if (shareJsonFile) setPreparedFile(file);
      else await saveFile(file);
    });
  const closeAndRun = (task: () => Promise<void>): void => {
    setPreparedFile(null);
    runTask(t('storage.export.working'), task);
  };

  return (
    <>
      <SettingsRow
        testID="export"
        icon="upload"
        color="speed"
        title={t('storage.export.title')}
        detail={t('storage.export.detail')}
        onPress={prepareFile}
      />
      {progress && <ProgressDialog {...progress} />}
      {preparedFile && (
        <Dialog
          icon="upload"
          title={t('storage.export.ready')}
          action={t('storage.export.save')}
          onConfirm={() => closeAndRun(() => saveFile(preparedFile))}
          onCancel={() => setPreparedFile(null)}
        >
          <PlayerFacts />
          <Text color="muted">{t('storage.export.note')}</Text>
          <Button
            testID="export-share"
            tone="soft"
            icon={Share}
            label={t('storage.export.share')}
            onPress={() => closeAndRun(async () => shareJsonFile?.(preparedFile))}
          />
        </Dialog>
      )}
    </>
  );
}
