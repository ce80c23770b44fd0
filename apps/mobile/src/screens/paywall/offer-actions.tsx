import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';
import { isolateDirection } from '@/i18n/format';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';

import { RestoreButton } from './restore-button';
import { StoreNote } from './store-note';
import type { Offer } from './use-offer';

export function OfferActions({ state, startPurchase, reloadPrice }: Offer): ReactNode {
  const { t } = useTranslation();
  const { rightToLeft } = useLocale();
  const buyLabel =
    'price' in state
      ? t('paywall.buyFor', { price: rightToLeft ? isolateDirection(state.price) : state.price })
      : t('paywall.buy');
  return (
    <>
      {state.step === 'waiting' ? (
        <StoreNote icon={Hourglass} title={t('paywall.waiting')} body={t('paywall.waitingBody')} />
      ) : state.step === 'unavailable' ? (
        <StoreNote icon={CloudOff} title={t('paywall.unavailable')} body={t('paywall.unavailableBody')} />
      ) : (
        <Button
          testID="buy"
          label={buyLabel}
          busy={state.step !== 'ready'}
          disabled={state.step === 'loading'}
          onPress={startPurchase}
        />
      )}
      <View style={layout.wrap}>
        {state.step === 'unavailable' && (
          <Button compact label={t('common.tryAgain')} onPress={reloadPrice} style={layout.grow} />
        )}
        <RestoreButton disabled={state.step === 'buying'} style={layout.grow} />
      </View>
    </>
  );
}
