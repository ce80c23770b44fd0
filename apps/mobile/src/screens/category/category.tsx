import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryHeading } from '@/components/category-heading';
import { IconRow, RowGroup } from '@/components/icon-row';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { TopBar } from '@/components/top-bar';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { selectHighestPlayable } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { categoryRoute, type InCategory } from '../category-route';
import { LevelRow } from './level-row';

function LevelList({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const frontier = useAppSelector((state) => selectHighestPlayable(state, categoryId));
  return (
    <Page>
      <TopBar>
        <Button
          testID="how-to-play"
          compact
          tone="soft"
          label={t('category.howToPlay')}
          onPress={() => router.navigate(`/how-to-play/${categoryId}`)}
        />
      </TopBar>
      <CategoryHeading categoryId={categoryId} />
      {frontier > 0 && (
        <RowGroup>
          <IconRow
            testID="practice"
            icon={Dumbbell}
            color={categoryId}
            title={t('practice.title')}
            detail={t('practice.pitch')}
            onPress={() => router.navigate(`/practice/${categoryId}`)}
          />
        </RowGroup>
      )}
      {LEVEL_NUMBERS.map((level) => (
        <LevelRow key={level} categoryId={categoryId} level={level} isFrontier={level === frontier} />
      ))}
    </Page>
  );
}

export const Category = categoryRoute(LevelList);
