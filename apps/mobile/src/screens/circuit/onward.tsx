import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { levelTitle, playHref } from '../level-links';
import { useCircuit } from './use-circuit';

/** Leads from a Result to the circuit's next level, or to its summary. */
export function Onward(): ReactNode {
  const { t } = useTranslation();
  const next = useCircuit().find((step) => !step.done);
  return (
    <Button
      testID="onward"
      label={next ? t('circuit.next', { level: levelTitle(t, next) }) : t('circuit.finish')}
      onPress={() => router.replace(next ? playHref(next, 'circuit') : '/circuit')}
    />
  );
}
