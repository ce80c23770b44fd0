import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { CoverIllustration, getCoverBackground } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { StarRow } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import type { LevelRef } from '@/rules/categories';
import { highestUnlocked, progressAt } from '@/rules/levels';
import { findLastPlayed } from '@/rules/records';
import { countStars } from '@/rules/stars';
import { selectAccess } from '@/state/access';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';
import { mixColors } from '@/theme/colors';
import { GAME_COLORS, space, TOUCH_SIZE } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { formatLevelTitle, getPlayHref } from '../level-links';
import { useToday } from '../use-today';

function NextLevelLink(target: LevelRef): ReactNode {
  const { t } = useTranslation();
  const isOpen = useAppSelector((state) => selectAccess(state, target) === 'open');
  const { dark, lip } = GAME_COLORS[target.categoryId];
  return (
    <Card
      testID="continue-next"
      lipColor={lip}
      style={[layout.row, styles.next, { backgroundColor: mixColors(dark, lip, 0.35) }]}
      onPress={() => router.navigate(isOpen ? getPlayHref(target) : '/paywall')}
    >
      <Text variant="label" color="onCover" style={layout.fill}>
        {t('home.nextLevel', { level: target.level })}
      </Text>
      <Icon icon={isOpen ? 'chevron-right' : 'lock'} color="onCover" size={20} directional />
    </Card>
  );
}

/** Opens the last played level. Once that is passed, a second row opens the next one. */
export function ContinueCard(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { isCompact, sizeScale } = useWindowClass();
  const today = useToday();
  const lastPlayed = useAppSelector((state) => findLastPlayed(state.records, today));
  const levels = useAppSelector(selectLevels);
  const target: LevelRef = lastPlayed ?? { categoryId: 'memory', level: 1 };
  const { categoryId } = target;
  const hasNextLevel = highestUnlocked(levels, categoryId) > target.level;
  const illustrationHeight = (isCompact ? 64 : 88) * sizeScale;
  return (
    <View>
      <Card
        testID="continue"
        lipColor={GAME_COLORS[categoryId].lip}
        style={[styles.card, getCoverBackground(categoryId), hasNextLevel && styles.aboveNext]}
        onPress={() => router.navigate(getPlayHref(target))}
      >
        <View style={styles.text}>
          <Text variant="caption" color="onCover">
            {t(lastPlayed ? 'home.continue' : 'home.firstSession')}
          </Text>
          <Text variant={isCompact ? 'label' : 'heading'} color="onCover">
            {lastPlayed ? formatLevelTitle(t, target) : t('home.startWithMemory')}
          </Text>
          {lastPlayed && (
            <StarRow
              count={countStars(progressAt(levels, target)?.bestAccuracy ?? 0)}
              size={18}
              outlineColor="onCover"
            />
          )}
        </View>
        {!isNarrow && (
          <CoverIllustration
            categoryId={categoryId}
            style={{ height: illustrationHeight, width: 1.6 * illustrationHeight }}
          />
        )}
      </Card>
      {hasNextLevel && <NextLevelLink categoryId={categoryId} level={target.level + 1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', gap: 0, paddingVertical: 0, paddingEnd: space.xs },
  aboveNext: { marginBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  text: { flex: 1, alignSelf: 'center', gap: 2, paddingVertical: space.md },
  next: { minHeight: TOUCH_SIZE, paddingVertical: space.sm, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
