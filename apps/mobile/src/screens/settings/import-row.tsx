import { useState, type ReactNode } from 'react';

import { importProgress, planImport, type ImportPlan } from '@/backup/backup-actions';
import { isProgressEmpty } from '@/backup/progress-file';
import { displayToast } from '@/components/toasts';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { chooseJsonFile } from '@/services/file-choice';
import { useAppDispatch } from '@/state/hooks';

import { Fact, FactList } from './fact-list';
import { ProgressDialog } from './progress-dialog';
import { SettingsRow } from './settings-row';
import { useAsyncTask } from './use-async-task';

function FileFacts({ progress: { sessions }, newSessionCount, newBestCount }: ImportPlan): ReactNode {
  const { t } = useTranslation();
  const { number, date } = useLocale();
  const dates = sessions.map((session) => session.date).sort();
  return (
    <FactList>
      <Fact label={t('storage.import.found')} value={number(sessions.length)} />
      <Fact label={t('storage.import.new')} value={number(newSessionCount)} />
      {newBestCount > 0 && <Fact label={t('storage.import.newBests')} value={number(newBestCount)} />}
      {dates.length > 0 && (
        <>
          <Fact label={t('storage.import.first')} value={date(dates[0], 'full')} />
          <Fact label={t('storage.import.last')} value={date(dates[dates.length - 1], 'full')} />
        </>
      )}
    </FactList>
  );
}

export function ImportRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, runTask] = useAsyncTask();
  const [pendingPlan, setPendingPlan] = useState<ImportPlan | null>(null);

  const chooseFile = (): void =>
    runTask(t('storage.import.checking'), async (onProgress) => {
      const file = await chooseJsonFile();
      if (!file) return;
      const plan = await dispatch(planImport(file, onProgress));
      if (plan.hasChanges) setPendingPlan(plan);
      else
        displayToast(
          'info',
          t(isProgressEmpty(plan.progress) ? 'storage.import.empty' : 'storage.import.nothingNew'),
        );
    });
  const confirmImport = (plan: ImportPlan): void => {
    setPendingPlan(null);
    runTask(t('storage.import.working'), async (onProgress) => {
      const count = await dispatch(importProgress(plan.progress, onProgress));
      const summary =
        count > 0 ? t('storage.import.done', { count }) : t('storage.import.doneWithoutSessions');
      displayToast('success', summary);
    });
  };

  return (
    <>
      <SettingsRow
        testID="import"
        icon="download"
        color="speed"
        title={t('storage.import.title')}
        detail={t('storage.import.detail')}
        onPress={chooseFile}
      />
      {progress && <ProgressDialog {...progress} />}
      {pendingPlan && (
        <Dialog
          icon="download"
          title={t('storage.import.question')}
          action={t('storage.import.action')}
          onConfirm={() => confirmImport(pendingPlan)}
          onCancel={() => setPendingPlan(null)}
        >
          <FileFacts {...pendingPlan} />
          <Text color="muted">{t('storage.import.note')}</Text>
        </Dialog>
      )}
    </>
  );
}
