import { useState, type ReactNode } from 'react';

import { displayToast } from '@/components/toasts';
import { Callout } from '@/components/ui/callout';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { resetProgress } from '@/state/progress-actions';

import { getErrorMessage } from './error-message';
import { PlayerFacts } from './player-facts';
import { SettingsRow } from './settings-row';

export function ResetRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPlayed = useAppSelector((state) => state.records.lastPlayed !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmReset = (): void => {
    setIsConfirming(false);
    dispatch(resetProgress()).then(
      () => displayToast('success', t('settings.resetDone')),
      (error: unknown) => displayToast('error', getErrorMessage(t, error)),
    );
  };
  return (
    <>
      <SettingsRow
        testID="reset"
        icon="trash"
        color="bad"
        title={t('settings.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          destructive
          icon="trash"
          title={t('settings.resetTitle')}
          action={t('settings.resetAction')}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        >
          {hasPlayed && <PlayerFacts />}
          <Text color="muted">{t('settings.resetBody')}</Text>
          {hasPlayed && (
            <Callout>
              <Text variant="caption">{t('storage.resetTip')}</Text>
            </Callout>
          )}
        </Dialog>
      )}
    </>
  );
}
