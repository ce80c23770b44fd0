import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LEVEL_NUMBERS } from '@/rules/categories';

import { categoryRoute, type InCategory } from '../category-route';
import { NotFound } from '../problem/not-found';
import { Admission } from './admission';
import { ScoredSession } from './scored-session';

function LevelInAddress({ categoryId }: InCategory): ReactNode {
  const params = useLocalSearchParams();
  const level = LEVEL_NUMBERS.find((known) => String(known) === params.level);
  if (!level) return <NotFound />;
  return (
    <Admission categoryId={categoryId} level={level}>
      <ScoredSession key={level} categoryId={categoryId} level={level} />
    </Admission>
  );
}

export const Play = categoryRoute(LevelInAddress);
