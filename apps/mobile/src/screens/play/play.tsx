import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { categoryRoute, type InCategory } from '../category-route';
import { NotFound } from '../problem/not-found';
import { AccessGuard } from './access-guard';
import { parseLevelParam } from './level-param';
import { ScoredSession } from './scored-session';

function PlayScreen({ categoryId }: InCategory): ReactNode {
  const level = parseLevelParam(useLocalSearchParams().level);
  const [restartCount, setRestartCount] = useState(0);
  if (!level) return <NotFound />;
  return (
    <AccessGuard categoryId={categoryId} level={level}>
      <ScoredSession
        key={`${level}:${restartCount}`}
        categoryId={categoryId}
        level={level}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    </AccessGuard>
  );
}

export const Play = categoryRoute(PlayScreen);
