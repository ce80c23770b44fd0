import { useState, type ReactNode } from 'react';

import { selectHighestPlayable } from '@/state/access';
import { useAppSelector } from '@/state/hooks';

import { categoryRoute, type InCategory } from '../category-route';
import { Admission } from '../play/admission';
import { PracticeRun } from './practice-run';
import { PracticeSummary, type PracticeOutcome } from './practice-summary';

function PracticeFlow({ categoryId }: InCategory): ReactNode {
  const ceiling = useAppSelector((state) => selectHighestPlayable(state, categoryId));
  const [outcome, setOutcome] = useState<PracticeOutcome | null>(null);
  if (outcome) return <PracticeSummary {...outcome} />;
  return (
    <Admission categoryId={categoryId} level={1}>
      <PracticeRun key={ceiling} categoryId={categoryId} ceiling={ceiling} onFinish={setOutcome} />
    </Admission>
  );
}

export const Practice = categoryRoute(PracticeFlow);
