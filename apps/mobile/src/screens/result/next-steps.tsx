import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';
import { highestUnlocked } from '@/rules/levels';
import type { Session } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { Onward } from '../circuit/onward';
import { playHref } from '../level-links';

export function NextSteps({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { categoryId } = session;
  const next = { categoryId, level: session.level + 1 };
  const nextIsEarned = useAppSelector(
    (state) => highestUnlocked(state.records.levels, categoryId) >= next.level,
  );
  const nextIsOpen = useAppSelector((state) => selectAccess(state, next) === 'open');
  const from = useLocalSearchParams().from === 'circuit' ? 'circuit' : undefined;

  const climb = nextIsOpen
    ? { label: t('result.nextLevel'), onPress: () => router.replace(playHref(next, from)) }
    : { label: t('result.goPremium'), onPress: () => router.navigate('/paywall') };
  const actions = [
    ...(nextIsEarned ? [climb] : []),
    { label: t('result.retry'), onPress: () => router.replace(playHref(session, from)) },
    { label: t('result.backToCategory'), onPress: () => router.dismissTo(`/category/${categoryId}`) },
  ];
  return (
    <>
      {from ? <Onward /> : <Button {...actions[0]} />}
      <View style={layout.wrap}>
        {actions.slice(from ? 0 : 1).map((action) => (
          <Button key={action.label} compact tone="soft" style={layout.grow} {...action} />
        ))}
      </View>
    </>
  );
}
