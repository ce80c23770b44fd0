import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import type { LevelRef } from '@/rules/categories';
import { useAppSelector } from '@/state/hooks';

import { levelTitle, playHref } from '../level-links';

export function ContinueCard(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { lastCategoryId, lastLevel } = useAppSelector((state) => state.settings);
  const target: LevelRef = { categoryId: lastCategoryId ?? 'memory', level: lastLevel ?? 1 };
  return (
    <Card testID="continue" fill="brand" style={layout.row} onPress={() => router.navigate(playHref(target))}>
      <View style={layout.fill}>
        <Text variant="caption" color="onBrand">
          {t(lastCategoryId ? 'home.continue' : 'home.firstSession')}
        </Text>
        <Text variant="heading" color="onBrand">
          {lastCategoryId ? levelTitle(t, target) : t('home.startWithMemory')}
        </Text>
      </View>
      {!isNarrow && <Icon icon={CirclePlay} color="onBrand" size={40} />}
    </Card>
  );
}
