import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';

import { StoreNote } from './store-note';
import type { Offer } from './use-offer';
import type { Restorer } from './use-restore';

export function OfferActions({ state, buy, tryAgain, restoring, restore }: Offer & Restorer): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {state.step === 'waiting' ? (
        <StoreNote icon={Hourglass} title={t('paywall.waiting')} body={t('paywall.waitingBody')} />
      ) : state.step === 'unavailable' ? (
        <StoreNote icon={CloudOff} title={t('paywall.unavailable')} body={t('paywall.unavailableBody')} />
      ) : (
        <Button
          testID="buy"
          label={'price' in state ? t('paywall.buyFor', { price: state.price }) : t('paywall.buy')}
          busy={state.step !== 'ready'}
          disabled={restoring || state.step === 'loading'}
          onPress={buy}
        />
      )}
      <View style={layout.wrap}>
        {state.step === 'unavailable' && (
          <Button compact label={t('common.tryAgain')} onPress={tryAgain} style={layout.grow} />
        )}
        <Button
          compact
          tone="soft"
          label={t('paywall.restore')}
          busy={restoring}
          disabled={state.step === 'buying'}
          onPress={restore}
          style={layout.grow}
        />
      </View>
    </>
  );
}
