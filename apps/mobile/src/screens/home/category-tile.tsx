import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { Emblem } from '@/components/glyph';
import { layout } from '@/components/layout';
import { LevelPips } from '@/components/level-pips';
import { Panel } from '@/components/panel';
import { PremiumTag } from '@/components/premium-tag';
import { Txt } from '@/components/txt';
import { useCramped } from '@/components/use-cramped';
import { freeMaxLevel } from '@/rules/categories';
import { highestUnlocked } from '@/rules/levels';
import { usePlayer } from '@/state/hooks';
import { space } from '@/theme/tokens';

import type { InCategory } from '../category-route';

export function CategoryTile({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const level = usePlayer((state) => highestUnlocked(state.records.levels, categoryId));
  const premium = usePlayer((state) => state.entitlement.premium);
  return (
    <Panel
      testID={`tile-${categoryId}`}
      style={cramped ? styles.whole : styles.half}
      contentStyle={styles.content}
      onPress={() => router.navigate(`/category/${categoryId}`)}
    >
      <View style={[layout.spread, styles.top]}>
        <Emblem icon={CATEGORY_ICONS[categoryId]} color={categoryId} />
        {!premium && freeMaxLevel(categoryId) === 0 && <PremiumTag />}
      </View>
      <View style={layout.grow}>
        <Txt variant="label">{t(`categories.${categoryId}.name`)}</Txt>
        <Txt variant="caption" color="muted">
          {t('home.levelOfTen', { level })}
        </Txt>
      </View>
      <LevelPips categoryId={categoryId} level={level} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
  content: { padding: space.md, gap: space.sm },
  top: { gap: 0 },
});
