import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { PremiumTag } from '@/components/premium-tag';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useLocale } from '@/i18n/use-locale';
import type { LevelRef } from '@/rules/categories';
import { progressAt } from '@/rules/levels';
import { isPass, PASS_MARK } from '@/rules/session';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';

import { playHref } from '../level-links';

function PassedScore({ accuracy }: { accuracy: number }): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  return (
    <View
      role="img"
      aria-label={`${t('category.passed')}. ${t('category.best', { accuracy })}`}
      style={layout.tightRow}
    >
      <Icon icon={Check} color="good" size={16} />
      <Text variant="label" color="good">
        {percent(accuracy)}
      </Text>
    </View>
  );
}

/** `isFrontier` marks the highest level that the player may play. */
export function LevelRow({ categoryId, level, isFrontier }: LevelRef & { isFrontier: boolean }): ReactNode {
  const { t } = useTranslation();
  const hue = usePalette()[categoryId];
  const isNarrow = useIsNarrow();
  const target = { categoryId, level };
  const access = useAppSelector((state) => selectAccess(state, target));
  const best = useAppSelector((state) => progressAt(state.records.levels, target)?.bestAccuracy);
  const passed = best !== undefined && isPass(best);
  const isNext = isFrontier && !passed;
  const challenge = CHALLENGES[categoryId];
  const open = (): void => router.navigate(access === 'open' ? playHref(target) : '/paywall');

  return (
    <Card
      testID={`level-${level}`}
      onPress={access === 'unearned' ? undefined : open}
      style={[isNarrow ? styles.stacked : layout.row, styles.row, isNext && { borderColor: hue }]}
    >
      {!isNarrow && (
        <View aria-hidden style={[layout.centered, styles.number, { backgroundColor: withOpacity(hue) }]}>
          <Text variant="label" color={categoryId} maxScale={1.3}>
            {level}
          </Text>
        </View>
      )}
      <View style={isNarrow ? styles.wide : layout.fill}>
        <Text variant="label">{t('common.level', { level })}</Text>
        <Text variant="caption" color="muted">
          {challenge.summarize(challenge.levels[level - 1], t)}
        </Text>
        {access === 'unearned' && (
          <Text variant="caption" color="muted">
            {t('category.unearned', { mark: PASS_MARK, level: level - 1 })}
          </Text>
        )}
        {best !== undefined && !passed && (
          <Text variant="caption" color="muted">
            {t('category.best', { accuracy: best })}
          </Text>
        )}
      </View>
      {access === 'premium' && <PremiumTag />}
      {access === 'unearned' && !isNarrow && <Icon icon={Lock} color="muted" size={18} />}
      {access === 'open' && passed && <PassedScore accuracy={best} />}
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
  row: { padding: space.md, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.lg },
  stacked: { alignItems: 'flex-start' },
  wide: { alignSelf: 'stretch' },
  number: { width: 40, height: 40, borderRadius: radius.sm },
  play: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.pill },
});
