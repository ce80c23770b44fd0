import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { selectHighestPlayable } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { categoryRoute, type InCategory } from '../category-route';
import { getPlayHref } from '../level-links';
import { Lesson } from './lesson';

function HowToPlayScreen({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const isAbovePaywall = useLocalSearchParams().from === 'paywall';
  const level = useAppSelector((state) => selectHighestPlayable(state, categoryId));

  function openPaywall(): void {
    if (isAbovePaywall) router.dismissTo('/paywall');
    else router.navigate('/paywall');
  }

  function startLevel(): void {
    const href = getPlayHref({ categoryId, level }, 'lesson');
    if (!isAbovePaywall) return router.replace(href);
    // iOS would present a screen above the Paywall as a sheet.
    router.dismissAll();
    router.push(href);
  }

  const action =
    level > 0
      ? { testID: 'start', label: t('howTo.startLevel', { level }), onPress: startLevel }
      : { testID: 'unlock', label: t('howTo.unlock'), onPress: openPaywall };
  return <Lesson categoryId={categoryId} action={action} />;
}

export const HowToPlay = categoryRoute(HowToPlayScreen);
