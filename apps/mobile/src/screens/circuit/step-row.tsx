import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { IconRow } from '@/components/icon-row';
import type { CircuitStep } from '@/rules/circuit';

import { levelTitle, playHref } from '../level-links';

export function StepRow({ step, children }: { step: CircuitStep; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const reason = t(`circuit.reasons.${step.reason}`);
  return (
    <IconRow
      testID="circuit-step"
      icon={step.done ? Check : CATEGORY_ICONS[step.categoryId]}
      color={step.done ? 'good' : step.categoryId}
      title={levelTitle(t, step)}
      detail={step.done ? `${t('circuit.played')} · ${reason}` : reason}
      onPress={step.done ? undefined : () => router.navigate(playHref(step, 'circuit'))}
    >
      {children}
    </IconRow>
  );
}
