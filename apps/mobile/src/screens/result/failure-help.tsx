import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CHALLENGES } from '@/challenges/catalog';
import type { Attempt } from '@/challenges/challenge';
import { Callout } from '@/components/ui/callout';
import { IconTile } from '@/components/ui/icon';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { CategoryId, LevelRef } from '@/rules/categories';

export function SessionTip({ categoryId, misses }: { categoryId: CategoryId; misses: Attempt[] }): ReactNode {
  const { t } = useTranslation();
  const tip = CHALLENGES[categoryId].getTip(misses, t);
  return (
    <Callout testID="tip" accessible>
      <Text variant="caption" bold>
        {tip.finding}
      </Text>
      <Text variant="caption">{tip.advice}</Text>
    </Callout>
  );
}

export function PracticeLink({ categoryId, level }: LevelRef): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard
      testID="practice"
      picture={<IconTile icon="dumbbell" color={categoryId} />}
      title={t('result.practice')}
      detail={t(CHALLENGES[categoryId].quickFire ? 'category.practiceDetail' : 'result.practiceWithHints')}
      onPress={() => router.replace(`/practice/${categoryId}?level=${level}`)}
    />
  );
}
