import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup } from '@/components/icon-row';

import { StepRow } from './step-row';
import { useCircuit } from './use-circuit';

export function CircuitCard(): ReactNode {
  const { t } = useTranslation();
  const steps = useCircuit();
  const done = steps.filter((step) => step.done).length;
  return (
    <RowGroup title={t('circuit.title')} note={t('circuit.doneOf', { done, total: steps.length })}>
      {steps.map((step) => (
        <StepRow key={step.categoryId} step={step} />
      ))}
      {done === steps.length && (
        <IconRow
          icon={Trophy}
          color="warn"
          title={t('circuit.complete')}
          onPress={() => router.navigate('/circuit')}
        />
      )}
    </RowGroup>
  );
}
