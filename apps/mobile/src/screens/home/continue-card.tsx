import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Panel } from '@/components/panel';
import { Txt } from '@/components/txt';
import { useCramped } from '@/components/use-cramped';
import type { LevelRef } from '@/rules/categories';
import { usePlayer } from '@/state/hooks';

import { levelTitle, playHref } from '../level-links';

export function ContinueCard(): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { lastCategoryId, lastLevel } = usePlayer((state) => state.settings);
  const target: LevelRef = { categoryId: lastCategoryId ?? 'memory', level: lastLevel ?? 1 };
  return (
    <Panel
      testID="continue"
      fill="brand"
      contentStyle={layout.row}
      onPress={() => router.navigate(playHref(target))}
    >
      <View style={layout.fill}>
        <Txt variant="caption" color="onBrand">
          {t(lastCategoryId ? 'home.continue' : 'home.firstSession')}
        </Txt>
        <Txt variant="heading" color="onBrand">
          {lastCategoryId ? levelTitle(t, target) : t('home.startWithMemory')}
        </Txt>
      </View>
      {!cramped && <Glyph icon={CirclePlay} color="onBrand" size={40} />}
    </Panel>
  );
}
