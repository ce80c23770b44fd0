import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { getLipStyle } from '@/components/ui/lip';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { isStepPlayed, type CircuitStep } from '@/rules/circuit';
import type { DayKey } from '@/rules/dates';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';
import { GAME_COLORS, radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { formatLevelTitle, getPlayHref } from '../level-links';
import { getRoleName } from './role-name';
import { StepCover } from './step-cover';
import { useCircuit } from './use-circuit';

function openCircuit(): void {
  router.navigate('/circuit');
}

function StepButton({ step }: { step: CircuitStep }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { isWide } = useWindowClass();
  const isOpen = useAppSelector((state) => selectAccess(state, step) === 'open');
  const isPlayed = isStepPlayed(step);
  const roleName = getRoleName(t, step);
  const labelParts = [roleName, formatLevelTitle(t, step), ...(isPlayed ? [t('circuit.played')] : [])];
  return (
    <View style={!isNarrow && layout.fill}>
      <Touchable
        testID="circuit-step"
        aria-label={labelParts.join(t('common.listSeparator'))}
        style={(isPressed) => [styles.step, getLipStyle(GAME_COLORS[step.categoryId].lip, isPressed, 3)]}
        onPress={isOpen && !isPlayed ? () => router.navigate(getPlayHref(step, 'circuit')) : openCircuit}
      >
        <StepCover step={step} size={{ height: isWide ? 88 : 52 }} />
      </Touchable>
      <Text aria-hidden variant="micro" bold color="muted" align="center" style={styles.role}>
        {roleName}
      </Text>
    </View>
  );
}

export function CircuitCard({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { steps } = useCircuit(today);
  const playedCount = steps.filter(isStepPlayed).length;
  if (playedCount === steps.length) {
    return (
      <RowCard
        testID="circuit"
        picture={<Icon icon="circle-check" color="good" />}
        title={t('circuit.complete')}
        onPress={openCircuit}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.spread, styles.heading]}>
          <Text role="heading" variant="label">
            {t('circuit.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('circuit.doneOf', { done: playedCount, total: steps.length })}
          </Text>
        </View>
        <IconButton
          testID="circuit"
          isOnCard
          directional
          icon="chevron-right"
          label={t('circuit.details')}
          onPress={openCircuit}
        />
      </View>
      <View style={[styles.steps, !isNarrow && styles.columns]}>
        {steps.map((step) => (
          <StepButton key={step.role} step={step} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.md, gap: 6 },
  heading: { rowGap: 0, paddingStart: space.xs },
  steps: { gap: space.sm },
  columns: { flexDirection: 'row' },
  step: { borderRadius: radius.sm },
  role: { marginTop: space.xs },
});
