import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { CategoryCover } from '@/components/ui/cover';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColumnCount } from '@/components/use-column-count';
import { useTranslation } from '@/i18n/use-translation';
import { CATEGORY_IDS, freeMaxLevel, type CategoryId } from '@/rules/categories';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

const PREMIUM_CATEGORY_IDS = CATEGORY_IDS.filter((categoryId) => freeMaxLevel(categoryId) === 0);

function PreviewTile({ categoryId }: { categoryId: CategoryId }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompact } = useWindowClass();
  const name = t(`categories.${categoryId}.name`);
  return (
    <Card
      testID={`try-${categoryId}`}
      aria-label={t('paywall.tryGame', { category: name })}
      style={styles.tile}
      onPress={() => router.navigate(`/how-to-play/${categoryId}?from=paywall`)}
    >
      <CategoryCover
        categoryId={categoryId}
        style={[styles.cover, isCompact ? styles.compactCover : styles.fullCover]}
      >
        <View style={[layout.centered, styles.playBadge, { backgroundColor: palette.coverLip }]}>
          <Icon icon={Play} color="onCover" fill={palette.onCover} size={12} />
        </View>
      </CategoryCover>
      <View style={styles.name}>
        <Text variant="caption" bold align="center">
          {name}
        </Text>
      </View>
    </Card>
  );
}

/** The covers of the premium games, each of which opens its free example. */
export function GamePreviews(): ReactNode {
  const { width, height } = useWindowClass();
  const columnCount = useColumnCount(width > height ? [3, 2] : [2]);
  return (
    <Grid columnCount={columnCount}>
      {PREMIUM_CATEGORY_IDS.map((categoryId) => (
        <PreviewTile key={categoryId} categoryId={categoryId} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, gap: 0 },
  cover: {
    alignItems: 'flex-end',
    padding: 6,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  fullCover: { aspectRatio: 2 },
  compactCover: { height: 58 },
  playBadge: { width: 24, height: 24, borderRadius: radius.pill },
  name: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: space.xs + 1 },
});
