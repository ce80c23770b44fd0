import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from '@/components/confirm';
import { IconRow } from '@/components/icon-row';
import { toast } from '@/components/toasts';
import { Txt } from '@/components/txt';
import { usePlayerDispatch } from '@/state/hooks';
import { resetProgress } from '@/state/progress-actions';

import { whyItStopped } from './failure-message';

export function ResetRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = usePlayerDispatch();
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
        <Confirm
          destructive
          title={t('settings.resetTitle')}
          action={t('settings.resetAction')}
          onConfirm={reset}
          onCancel={() => setAsking(false)}
        >
          <Txt color="muted">{t('settings.resetBody')}</Txt>
        </Confirm>
      )}
    </>
  );
}
