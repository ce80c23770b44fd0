import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { IconRow } from '@/components/icon-row';
import { toast } from '@/components/toasts';
import { Text } from '@/components/ui/text';
import { useAppDispatch } from '@/state/hooks';
import { resetProgress } from '@/state/progress-actions';

import { whyItStopped } from './failure-message';

export function ResetRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const reset = (): void => {
    setAsking(false);
    dispatch(resetProgress()).then(
      () => toast('success', t('settings.resetDone')),
      (error: unknown) => toast('error', whyItStopped(t, error)),
    );
  };
  return (
    <>
      <IconRow
        testID="reset"
        icon={Trash}
        color="bad"
        title={t('settings.reset')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={t('settings.resetTitle')}
          action={t('settings.resetAction')}
          onConfirm={reset}
          onCancel={() => setAsking(false)}
        >
          <Text color="muted">{t('settings.resetBody')}</Text>
        </Dialog>
      )}
    </>
  );
}
