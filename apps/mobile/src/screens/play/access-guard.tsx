import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { TopBar } from '@/components/top-bar';
import { useTranslation } from '@/i18n/use-translation';
import type { LevelRef } from '@/rules/categories';
import { playedIn, progressAt } from '@/rules/levels';
import { PASS_MARK } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';

import { Lesson } from '../how-to-play/lesson';
import { RestoreButton } from '../paywall/restore-button';

function LockedLevel({ categoryId, level, needsPremium }: LevelRef & { needsPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasSessions = progressAt(useAppSelector(selectLevels), { categoryId, level }) !== undefined;
  const footer = (
    <>
      {needsPremium && <Button label={t('howTo.unlock')} onPress={() => router.replace('/paywall')} />}
      {needsPremium && hasSessions && <RestoreButton />}
      <Button
        tone="soft"
        label={t('result.backToCategory')}
        onPress={() => router.dismissTo(`/category/${categoryId}`)}
      />
    </>
  );
  const reason = needsPremium
    ? t('category.needsPremium')
    : t('category.unearned', { mark: PASS_MARK, level: level - 1 });
  return (
    <Page footer={footer}>
      <TopBar />
      <Notice icon={Lock} title={t('category.locked', { level })} body={reason} />
    </Page>
  );
}

interface AccessGuardProps extends LevelRef {
  /** The label of the lesson's main button. By default it names the level. */
  startLabel?: string;
  children: ReactNode;
}

/** Renders `children` only if the level is playable, and shows the lesson first if the game was never played. */
export function AccessGuard({ startLabel, children, ...target }: AccessGuardProps): ReactNode {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const access = useAppSelector((state) => selectAccess(state, target));
  const hasPlayed = useAppSelector((state) => playedIn(selectLevels(state), target.categoryId).length > 0);
  const [isReady, setIsReady] = useState(hasPlayed || from === 'lesson');

  if (access !== 'open') return <LockedLevel {...target} needsPremium={access === 'premium'} />;
  if (isReady) return children;
  const label = startLabel ?? t('howTo.startLevel', { level: target.level });
  return (
    <Lesson
      categoryId={target.categoryId}
      action={{ testID: 'start', label, onPress: () => setIsReady(true) }}
    />
  );
}
