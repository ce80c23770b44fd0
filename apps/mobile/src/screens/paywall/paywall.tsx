import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { ToastOutlet } from '@/components/toasts';
import { leaveScreen } from '@/components/top-bar';
import { useAppSelector } from '@/state/hooks';

import { Benefits } from './benefits';
import { Headline } from './headline';
import { OfferActions } from './offer-actions';
import { useOffer } from './use-offer';
import { useRestore } from './use-restore';

function ForSale({ sold }: { sold: boolean }): ReactNode {
  const offer = useOffer();
  const restorer = useRestore();
  const focused = useIsFocused();
  // However premium arrives: bought, restored or approved later.
  useEffect(() => {
    if (sold && focused) leaveScreen();
  }, [sold, focused]);
  return (
    <Page footer={<OfferActions {...offer} {...restorer} />}>
      <Headline owned={false} />
      <Benefits />
    </Page>
  );
}

function AlreadyOwned(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page footer={<Button label={t('common.done')} onPress={leaveScreen} />}>
      <Headline owned />
      <Benefits />
    </Page>
  );
}

export function Paywall(): ReactNode {
  const premium = useAppSelector((state) => state.entitlement.premium);
  const [ownedOnOpening] = useState(premium);
  // A native modal has insets of its own, and hides the root's toasts.
  return (
    <SafeAreaProvider>
      {ownedOnOpening && premium ? <AlreadyOwned /> : <ForSale sold={premium} />}
      <ToastOutlet />
    </SafeAreaProvider>
  );
}
