import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopBar } from '@/components/top-bar';
import { Button } from '@/components/ui/button';
import { CoverIllustration } from '@/components/ui/cover';
import { IconButton } from '@/components/ui/icon-button';
import { StarCount } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { countCategoryStars, STARS_PER_CATEGORY } from '@/rules/stars';
import { useAppSelector } from '@/state/hooks';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { InCategory } from '../category-route';

export function CategoryHeader({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { isCompact, sizeScale } = useWindowClass();
  const starCount = useAppSelector((state) => countCategoryStars(state.records.levels, categoryId));
  const hasTrend = useAppSelector((state) => categoryId in state.records.ratings);
  const illustrationHeight = (isCompact ? 80 : 116) * sizeScale;
  return (
    <View style={styles.header}>
      <TopBar isOnCover>
        {hasTrend && (
          <View style={styles.trendLink}>
            <IconButton
              testID="trend"
              isOnCover
              icon={ChartLine}
              label={t('trends.link')}
              onPress={() => router.navigate(`/trend/${categoryId}`)}
            />
          </View>
        )}
        <Button
          testID="how-to-play"
          compact
          tone="onCover"
          label={t('category.howToPlay')}
          onPress={() => router.navigate(`/how-to-play/${categoryId}`)}
        />
      </TopBar>
      <Text role="heading" variant="title" color="onCover" style={styles.name}>
        {t(`categories.${categoryId}.name`)}
      </Text>
      <View style={styles.columns}>
        <View style={styles.text}>
          <Text variant="caption" color="onCover">
            {t(`categories.${categoryId}.tagline`)}
          </Text>
          <StarCount earned={starCount} total={STARS_PER_CATEGORY} showsTotal color="onCover" />
        </View>
        {!isNarrow && (
          <CoverIllustration
            categoryId={categoryId}
            style={[styles.illustration, { height: illustrationHeight, width: 1.6 * illustrationHeight }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
  trendLink: { flexGrow: 1, alignItems: 'flex-end' },
  name: { marginTop: space.sm },
  columns: { flexDirection: 'row' },
  text: { flex: 1, justifyContent: 'space-between', gap: space.sm, paddingBottom: space.lg },
  illustration: { alignSelf: 'flex-end', marginTop: -space.sm },
});
