import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { selectHighestPlayable } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { categoryRoute, type InCategory } from '../category-route';
import { playHref } from '../level-links';
import { Lesson } from './lesson';

function LessonOnRequest({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const level = useAppSelector((state) => selectHighestPlayable(state, categoryId));
  const action =
    level > 0 ? (
      <Button
        testID="start"
        label={t('howTo.start')}
        onPress={() => router.replace(playHref({ categoryId, level }, 'lesson'))}
      />
    ) : (
      <Button label={t('howTo.unlock')} onPress={() => router.navigate('/paywall')} />
    );
  return <Lesson categoryId={categoryId} action={action} />;
}

export const HowToPlay = categoryRoute(LessonOnRequest);
