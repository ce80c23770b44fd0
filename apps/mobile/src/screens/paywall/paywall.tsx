import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Page } from '@/components/page';
import { ToastOutlet } from '@/components/toasts';
import { leaveScreen } from '@/components/top-bar';
import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Benefits } from './benefits';
import { GamePreviews } from './game-previews';
import { Headline } from './headline';
import { OfferActions } from './offer-actions';
import { useOffer } from './use-offer';

function OfferPage({ isPremium }: { isPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const offer = useOffer();
  const isFocused = useIsFocused();
  // Covers a purchase, a restore and a later approval.
  useEffect(() => {
    if (isPremium && isFocused) leaveScreen();
  }, [isPremium, isFocused]);
  return (
    <Page footer={<OfferActions {...offer} />}>
      <Headline title={t('paywall.title')} subtitle={t('paywall.tryHint')} />
      <GamePreviews />
      <Benefits />
    </Page>
  );
}

function OwnedPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page footer={<Button label={t('common.done')} onPress={leaveScreen} />}>
      <Headline title={t('paywall.owned')} subtitle={t('paywall.ownedBody')} />
      <GamePreviews />
      <Benefits />
    </Page>
  );
}

export function Paywall(): ReactNode {
  const isPremium = useAppSelector(selectIsPremium);
  const [wasPremiumOnMount] = useState(isPremium);
  // A native modal has its own insets, and covers the root's toasts.
  return (
    <SafeAreaProvider>
      {wasPremiumOnMount && isPremium ? <OwnedPage /> : <OfferPage isPremium={isPremium} />}
      <ToastOutlet />
    </SafeAreaProvider>
  );
}
