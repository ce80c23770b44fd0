import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/figure';
import type { DayKey } from '@/rules/dates';
import { useAppSelector } from '@/state/hooks';
import { selectStreak } from '@/state/records';

export function StreakFigure({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const streak = useAppSelector((state) => selectStreak(state, today));
  return <Figure testID="streak" label={t('common.streak')} value={t('common.days', { count: streak })} />;
}
