import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { IconTile } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { LevelPips } from '@/components/level-pips';
import { Card } from '@/components/ui/card';
import { PremiumTag } from '@/components/premium-tag';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { freeMaxLevel } from '@/rules/categories';
import { highestUnlocked } from '@/rules/levels';
import { useAppSelector } from '@/state/hooks';
import { space } from '@/theme/tokens';

import type { InCategory } from '../category-route';

export function CategoryTile({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const level = useAppSelector((state) => highestUnlocked(state.records.levels, categoryId));
  const premium = useAppSelector((state) => state.entitlement.premium);
  return (
    <Card
      testID={`tile-${categoryId}`}
      style={[isNarrow ? styles.whole : styles.half, styles.content]}
      onPress={() => router.navigate(`/category/${categoryId}`)}
    >
      <View style={[layout.spread, styles.top]}>
        <IconTile icon={CATEGORY_ICONS[categoryId]} color={categoryId} />
        {!premium && freeMaxLevel(categoryId) === 0 && <PremiumTag />}
      </View>
      <View style={layout.grow}>
        <Text variant="label">{t(`categories.${categoryId}.name`)}</Text>
        <Text variant="caption" color="muted">
          {t('home.levelOfTen', { level })}
        </Text>
      </View>
      <LevelPips categoryId={categoryId} level={level} />
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
  content: { padding: space.md, gap: space.sm },
  top: { gap: 0 },
});
