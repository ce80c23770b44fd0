import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import type { Attempt } from '@/challenges/challenge';
import { Button } from '@/components/ui/button';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import type { LevelRef } from '@/rules/categories';
import { shouldOfferRelaxedPace } from '@/rules/failure';
import { accessTo, highestUnlocked, progressAt } from '@/rules/levels';
import { isPass, type Session } from '@/rules/session';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';
import { space } from '@/theme/tokens';

import { NextStepButton } from '../circuit/next-step-button';
import { getPlayHref } from '../level-links';

function dependsOnPace({ categoryId, level }: LevelRef): boolean {
  const { levels, getSteps } = CHALLENGES[categoryId];
  return levels[level - 1].timeLimitMs !== null || getSteps !== undefined;
}

/** Result's buttons. The first is the main one, unless the session was a step of the circuit. */
export function ResultButtons({ session, misses }: { session: Session; misses: Attempt[] }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const levels = useAppSelector(selectLevels);
  const isPremium = useAppSelector(selectIsPremium);
  const isRelaxedByDefault = useAppSelector((state) => state.settings.relaxed);
  const from = useLocalSearchParams().from === 'circuit' ? 'circuit' : undefined;

  const { categoryId } = session;
  const nextLevel = { categoryId, level: session.level + 1 };
  const isNextUnlocked = highestUnlocked(levels, categoryId) >= nextLevel.level;
  const offersRelaxed =
    !isRelaxedByDefault &&
    dependsOnPace(session) &&
    (session.relaxed ||
      shouldOfferRelaxedPace(progressAt(levels, session)?.consecutiveFailures ?? 0, misses));

  const next =
    accessTo(levels, isPremium, nextLevel) === 'open'
      ? { label: t('result.nextLevel'), onPress: () => router.replace(getPlayHref(nextLevel, from)) }
      : { label: t('result.goPremium'), onPress: () => router.navigate('/paywall') };
  const endless = { label: t('endless.start'), onPress: () => router.replace(`/endless/${categoryId}`) };
  const retry = { label: t('result.retry'), onPress: () => router.replace(getPlayHref(session, from)) };
  const retryRelaxed = {
    label: t('result.retryRelaxed'),
    onPress: () => router.replace(getPlayHref(session, from, 'relaxed')),
  };
  const back = {
    label: t('result.backToCategory'),
    onPress: () => router.dismissTo(`/category/${categoryId}`),
  };
  const bothRetries = session.relaxed ? [retryRelaxed, retry] : [retry, retryRelaxed];
  const actions = (
    isPass(session.accuracy)
      ? [isNextUnlocked ? next : endless, retry, back]
      : [...(offersRelaxed ? bothRetries : [retry]), isNextUnlocked && next, back]
  ).filter((action) => action !== false);

  const secondaryActions = actions.slice(from ? 0 : 1);
  const fitsOneRow = !isNarrow && secondaryActions.length <= 2;
  return (
    <>
      {from ? <NextStepButton session={session} /> : <Button testID="main-action" {...actions[0]} />}
      <View style={styles.row}>
        {secondaryActions.map((action) => (
          <Button
            key={action.label}
            compact
            tone="soft"
            style={fitsOneRow ? styles.equalWidth : styles.ownWidth}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  equalWidth: { flex: 1, paddingHorizontal: space.sm },
  ownWidth: { flexGrow: 1, paddingHorizontal: space.md },
});
