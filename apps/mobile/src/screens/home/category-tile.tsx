import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { CategoryCover } from '@/components/ui/cover';
import { StarCount } from '@/components/ui/stars';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { freeMaxLevel, type CategoryId } from '@/rules/categories';
import { STARS_PER_CATEGORY } from '@/rules/stars';
import { radius, space } from '@/theme/tokens';

interface CategoryTileProps {
  categoryId: CategoryId;
  highestLevel: number;
  starCount: number;
  isUntried: boolean;
  isPremium: boolean;
}

export function CategoryTile({
  categoryId,
  highestLevel,
  starCount,
  isUntried,
  isPremium,
}: CategoryTileProps): ReactNode {
  const { t } = useTranslation();
  const needsPremium = freeMaxLevel(categoryId) === 0;
  return (
    <Card
      testID={`tile-${categoryId}`}
      style={styles.tile}
      onPress={() => router.navigate(`/category/${categoryId}`)}
    >
      <CategoryCover categoryId={categoryId} style={styles.cover}>
        {needsPremium && !isPremium && <Tag icon="lock" label={t('common.premium')} />}
        {needsPremium && isPremium && isUntried && (
          <Tag icon="lock-open" color="good" label={t('home.newGame')} />
        )}
      </CategoryCover>
      <View style={styles.details}>
        <Text variant="label">{t(`categories.${categoryId}.name`)}</Text>
        <View style={[layout.spread, styles.progress]}>
          <Text variant="caption" color="muted">
            {t('home.levelOfTen', { level: highestLevel })}
          </Text>
          {!isUntried && <StarCount earned={starCount} total={STARS_PER_CATEGORY} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, gap: 0 },
  cover: {
    aspectRatio: 2,
    alignItems: 'flex-end',
    padding: 6,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  details: { flexGrow: 1, justifyContent: 'space-between', padding: 10 },
  progress: { rowGap: 0, columnGap: space.xs },
});
