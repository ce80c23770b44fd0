import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import type { CircuitStep } from '@/rules/circuit';
import { PASS_MARK } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { formatLevelTitle, getPlayHref } from '../level-links';
import { StarScore } from '../star-score';
import { getRoleName } from './role-name';
import { StepCover } from './step-cover';

function describeGoal(t: TFunction, { role, previousBest }: CircuitStep): string {
  if (previousBest === null) return t('circuit.notPlayed');
  if (role !== 'best') return t('category.best', { accuracy: previousBest });
  return previousBest === 100 ? t('circuit.timeToBeat') : t('circuit.bestToBeat', { accuracy: previousBest });
}

/** Without `onSwap`, the row has no Swap button. */
export function StepRow({ step, onSwap }: { step: CircuitStep; onSwap?(): void }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { isWide, isCompact } = useWindowClass();
  const isOpen = useAppSelector((state) => selectAccess(state, step) === 'open');
  const { accuracy, previousBest } = step;
  const title = formatLevelTitle(t, step);
  return (
    <View style={[layout.row, styles.row]}>
      <Card
        testID="circuit-step"
        accessible
        style={[layout.fill, !isNarrow && layout.row, styles.card]}
        onPress={isOpen && accuracy === null ? () => router.replace(getPlayHref(step, 'circuit')) : undefined}
      >
        {!isNarrow && (
          <StepCover step={step} size={isWide && !isCompact ? styles.largeCover : styles.cover} />
        )}
        <View style={!isNarrow && layout.fill}>
          <Text variant="caption" bold color={step.categoryId} maxScale={1.5}>
            {getRoleName(t, step)}
          </Text>
          <Text variant="label" maxScale={1.5}>
            {title}
          </Text>
          {accuracy === null && (
            <Text variant="caption" color="muted">
              {isOpen
                ? describeGoal(t, step)
                : t('category.unearned', { mark: PASS_MARK, level: step.level - 1 })}
            </Text>
          )}
          {(accuracy ?? 0) > (previousBest ?? 0) && (
            <Text variant="caption" bold color="good">
              {t('result.newBest')}
            </Text>
          )}
        </View>
        {accuracy !== null && <StarScore accuracy={accuracy} isInline={isNarrow} />}
      </Card>
      {onSwap && (
        <IconButton
          testID={`swap-${step.role}`}
          icon={Shuffle}
          label={t('circuit.swapLevel', { level: title })}
          onPress={onSwap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  card: { padding: space.md },
  cover: { width: 60, height: 52 },
  largeCover: { width: 224, height: 140 },
});
