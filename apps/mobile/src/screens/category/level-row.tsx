import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { getLevelConfig } from '@/modes/level-config';
import type { LevelRef } from '@/rules/categories';
import type { LevelAccess } from '@/rules/levels';
import { isPass, PASS_MARK } from '@/rules/session';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import { getPlayHref } from '../level-links';
import { StarScore } from '../star-score';

type LevelStatus = 'passed' | 'open' | 'locked';

function LevelNumber({ categoryId, level, status }: LevelRef & { status: LevelStatus }): ReactNode {
  const palette = usePalette();
  const colors = {
    passed: { fill: palette[categoryId], text: 'onBrand' },
    open: { fill: withOpacity(palette[categoryId]), text: categoryId },
    locked: { fill: palette.page, text: 'muted' },
  } as const;
  return (
    <View aria-hidden style={[layout.centered, styles.number, { backgroundColor: colors[status].fill }]}>
      <Text variant="label" color={colors[status].text} maxScale={1.3}>
        {level}
      </Text>
    </View>
  );
}

interface LevelRowProps extends LevelRef {
  access: LevelAccess;
  /** Undefined if the level was never played. */
  bestAccuracy: number | undefined;
  isHighestPlayable: boolean;
  isRelaxed: boolean;
}

export function LevelRow({
  categoryId,
  level,
  access,
  bestAccuracy,
  isHighestPlayable,
  isRelaxed,
}: LevelRowProps): ReactNode {
  const { t } = useTranslation();
  const hue = usePalette()[categoryId];
  const isNarrow = useIsNarrow();
  const challenge = CHALLENGES[categoryId];
  const isPassed = bestAccuracy !== undefined && isPass(bestAccuracy);
  const isNext = isHighestPlayable && !isPassed;
  const unpassedStatus = access === 'open' ? 'open' : 'locked';
  const openLevel = (): void =>
    router.navigate(access === 'open' ? getPlayHref({ categoryId, level }) : '/paywall');

  return (
    <Card
      testID={`level-${level}`}
      onPress={access === 'unearned' ? undefined : openLevel}
      lipColor={isNext ? hue : undefined}
      style={[isNarrow ? styles.stacked : layout.row, styles.row, isNext && { borderColor: hue }]}
    >
      {!isNarrow && (
        <LevelNumber categoryId={categoryId} level={level} status={isPassed ? 'passed' : unpassedStatus} />
      )}
      <View style={isNarrow ? styles.fullWidth : layout.fill}>
        <Text variant="label">{t('common.level', { level })}</Text>
        <Text variant="caption" color="muted">
          {access === 'unearned'
            ? t('category.unearned', { mark: PASS_MARK, level: level - 1 })
            : challenge.summarize(getLevelConfig(challenge, level, isRelaxed), t)}
        </Text>
        {bestAccuracy !== undefined && !isPassed && (
          <Text variant="caption" color="muted">
            {t('category.best', { accuracy: bestAccuracy })}
          </Text>
        )}
      </View>
      {access === 'premium' && <Tag icon="lock" color="muted" fill="page" label={t('common.premium')} />}
      {access === 'unearned' && !isNarrow && <Icon icon="lock" color="muted" size={18} />}
      {access === 'open' && isPassed && <StarScore accuracy={bestAccuracy} isInline={isNarrow} />}
      {isNext && (
        <View style={[styles.play, { backgroundColor: hue }]}>
          <Text variant="label" color="onBrand">
            {t('common.play')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, borderWidth: 2, borderColor: 'transparent' },
  stacked: { alignItems: 'flex-start', gap: space.xs },
  fullWidth: { alignSelf: 'stretch' },
  number: { width: 40, height: 40, borderRadius: radius.pill },
  play: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.pill },
});
