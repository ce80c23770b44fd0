import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Pill } from '@/components/pill';
import { highestUnlocked } from '@/rules/levels';
import type { Session } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { usePlayer } from '@/state/hooks';

import { playHref } from '../level-links';

export function NextSteps({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { categoryId } = session;
  const next = { categoryId, level: session.level + 1 };
  const nextIsEarned = usePlayer((state) => highestUnlocked(state.records.levels, categoryId) >= next.level);
  const nextIsOpen = usePlayer((state) => selectAccess(state, next) === 'open');
  return (
    <>
      {nextIsOpen && <Pill label={t('result.nextLevel')} onPress={() => router.replace(playHref(next))} />}
      {nextIsEarned && !nextIsOpen && (
        <Pill label={t('result.goPremium')} onPress={() => router.navigate('/paywall')} />
      )}
      <View style={layout.wrap}>
        <Pill
          tone={nextIsEarned ? 'soft' : 'primary'}
          label={t('result.retry')}
          onPress={() => router.replace(playHref(session))}
          style={layout.grow}
        />
        <Pill
          tone="soft"
          label={t('result.backToCategory')}
          onPress={() => router.dismissTo(`/category/${categoryId}`)}
          style={layout.grow}
        />
      </View>
    </>
  );
}
