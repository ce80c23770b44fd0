import { router, type Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';
import { findNextStep, getCircuitDate, type Circuit } from '@/rules/circuit';
import type { DayKey } from '@/rules/dates';
import type { Session } from '@/rules/session';

import { formatLevelTitle, getPlayHref } from '../level-links';
import { useToday } from '../use-today';
import { useCircuit } from './use-circuit';

function getNextLink(t: TFunction, circuit: Circuit, today: DayKey): { label: string; href: Href } {
  const nextStep = findNextStep(circuit);
  if (!nextStep) return { label: t('circuit.finish'), href: `/circuit?date=${circuit.date}` };
  if (circuit.date !== today) return { label: t('circuit.details'), href: '/circuit' };
  return {
    label: t('circuit.next', { level: formatLevelTitle(t, nextStep) }),
    href: getPlayHref(nextStep, 'circuit'),
  };
}

/** Leads from the Result of `session` to its circuit's next step, or to the summary. */
export function NextStepButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { label, href } = getNextLink(t, useCircuit(getCircuitDate(session)), useToday());
  return <Button testID="onward" label={label} onPress={() => router.replace(href)} />;
}
