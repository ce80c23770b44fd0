import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Pill } from '@/components/pill';
import { highestUnlocked } from '@/rules/levels';
import type { Session } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { usePlayer } from '@/state/hooks';

import { Onward } from '../circuit/onward';
import { playHref } from '../level-links';

export function NextSteps({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { categoryId } = session;
  const next = { categoryId, level: session.level + 1 };
  const nextIsEarned = usePlayer((state) => highestUnlocked(state.records.levels, categoryId) >= next.level);
  const nextIsOpen = usePlayer((state) => selectAccess(state, next) === 'open');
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
      {from ? <Onward /> : <Pill {...actions[0]} />}
      <View style={layout.wrap}>
        {actions.slice(from ? 0 : 1).map((action) => (
          <Pill key={action.label} compact tone="soft" style={layout.grow} {...action} />
        ))}
      </View>
    </>
  );
}
