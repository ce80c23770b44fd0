import { router, useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverPage } from '@/components/cover-page';
import { Metric, MetricRow } from '@/components/metric';
import { TopBar } from '@/components/top-bar';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { findNextStep, isStepPlayed, swapCircuitStep, type Circuit } from '@/rules/circuit';
import { circuitUpdated, selectPlanningContext } from '@/state/circuit';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectStreak } from '@/state/records';
import { GOLD, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { formatLevelTitle, getPlayHref } from '../level-links';
import { CONFETTI_INSET, MarginConfetti } from '../result/confetti';
import { useToday } from '../use-today';
import { StepRow } from './step-row';
import { useCircuit } from './use-circuit';

function CircuitHeader({
  circuit: { steps },
  hasPoints,
}: {
  circuit: Circuit;
  hasPoints: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useWindowClass();
  const playedCount = steps.filter(isStepPlayed).length;
  const isComplete = playedCount === steps.length;
  const isCelebrated = isComplete && hasPoints;
  const align = isCelebrated ? 'center' : 'start';
  return (
    <View style={styles.header}>
      {isCelebrated ? <MarginConfetti /> : <TopBar isOnCover />}
      {isCelebrated && (
        <View testID="trophy" style={styles.trophy}>
          <Icon icon={Trophy} color="onCover" fill={GOLD} size={isCompact ? 44 : 88} />
        </View>
      )}
      <View style={isCelebrated && styles.celebratedText}>
        <Text role="heading" variant="title" color="onCover" align={align}>
          {t(isComplete ? 'circuit.complete' : 'circuit.title')}
        </Text>
        <Text color="onCover" align={align}>
          {isComplete
            ? t('circuit.tomorrow')
            : t('circuit.doneOf', { done: playedCount, total: steps.length })}
        </Text>
      </View>
    </View>
  );
}

function StepList({ circuit }: { circuit: Circuit }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const context = useAppSelector((state) => selectPlanningContext(state, circuit.date));
  const swappedCircuits = circuit.steps.map((_, index) => swapCircuitStep(circuit, index, context));
  const hasSwapNote =
    swappedCircuits.some(Boolean) || (circuit.isSwapUsed && findNextStep(circuit) !== undefined);
  return (
    <>
      {circuit.steps.map((step, index) => {
        const swapped = swappedCircuits[index];
        return (
          <StepRow
            key={step.role}
            step={step}
            onSwap={swapped ? () => dispatch(circuitUpdated(swapped)) : undefined}
          />
        );
      })}
      {hasSwapNote && (
        <Text variant="caption" color="muted" align="center" aria-live="polite">
          {t(circuit.isSwapUsed ? 'circuit.swapUsed' : 'circuit.swapAvailable')}
        </Text>
      )}
    </>
  );
}

/** Today's circuit. With the `date` parameter, the stored one, which may have been finished after midnight. */
export function CircuitSummary(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const today = useToday();
  const { date } = useLocalSearchParams();
  const storedDate = useAppSelector((state) => state.circuit?.date);
  const circuit = useCircuit(storedDate && date === storedDate ? storedDate : today);
  const points = useAppSelector((state) => state.records.dailyPoints[today] ?? 0);
  const streakLength = useAppSelector((state) => selectStreak(state, today));

  const unplayedStep = findNextStep(circuit);
  const needsPoints = !unplayedStep && points === 0;
  const offeredStep = needsPoints ? circuit.steps[0] : unplayedStep;
  const footer = offeredStep ? (
    <Button
      testID="onward"
      label={t('circuit.next', { level: formatLevelTitle(t, offeredStep) })}
      onPress={() => router.replace(getPlayHref(offeredStep, 'circuit'))}
    />
  ) : (
    <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
  );

  return (
    <CoverPage
      categoryId={circuit.steps[0].categoryId}
      header={<CircuitHeader circuit={circuit} hasPoints={points > 0} />}
      footer={footer}
    >
      {needsPoints && (
        <Callout>
          <Text variant="caption">{t('circuit.noPoints')}</Text>
        </Callout>
      )}
      <StepList circuit={circuit} />
      <MetricRow>
        <Metric testID="circuit-points" label={t('home.todaysPoints')} value={number(points)} />
        <Metric
          testID="streak"
          label={t('common.streak')}
          value={t('common.days', { count: streakLength })}
        />
      </MetricRow>
    </CoverPage>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.lg, gap: space.sm },
  celebratedText: { paddingHorizontal: CONFETTI_INSET },
  trophy: { alignSelf: 'center', marginTop: space.sm },
});
