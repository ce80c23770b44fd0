import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { TopBar } from '@/components/top-bar';
import type { LevelRef } from '@/rules/categories';
import { playedIn } from '@/rules/levels';
import { PASS_MARK } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { Lesson } from '../how-to-play/lesson';

function LockedLevel({ categoryId, level, needsPremium }: LevelRef & { needsPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {needsPremium && <Button label={t('howTo.unlock')} onPress={() => router.replace('/paywall')} />}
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

/** Lets the player through to a level only if it is open, and teaches the game first if it is new to them. */
export function Admission({ children, ...target }: LevelRef & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const access = useAppSelector((state) => selectAccess(state, target));
  const hasPlayed = useAppSelector((state) => playedIn(state.records.levels, target.categoryId).length > 0);
  const [ready, setReady] = useState(hasPlayed || from === 'lesson');

  if (access !== 'open') return <LockedLevel {...target} needsPremium={access === 'premium'} />;
  if (ready) return children;
  return (
    <Lesson
      categoryId={target.categoryId}
      action={<Button testID="start" label={t('howTo.start')} onPress={() => setReady(true)} />}
    />
  );
}
