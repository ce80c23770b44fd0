import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { SystemBars } from '@/components/system-bars';
import { getGradientStyle } from '@/components/ui/gradient';
import type { CategoryId } from '@/rules/categories';
import { mixColors } from '@/theme/colors';
import { SchemeContext } from '@/theme/scheme';
import { GAME_COLORS, PALETTES, type Scheme } from '@/theme/tokens';

type Edge = 'top' | 'bottom';

function getTintStyle(categoryId: CategoryId, scheme: Scheme, edge: Edge): ViewStyle {
  const { page, card } = PALETTES[scheme];
  const { light, dark } = GAME_COLORS[categoryId];
  return getGradientStyle(
    scheme === 'light'
      ? `linear-gradient(to ${edge}, ${page} 10%, ${mixColors(card, light, 0.15)})`
      : `linear-gradient(to ${edge}, ${page} 10%, ${mixColors(page, dark, 0.3)} 60%, ${page})`,
  );
}

interface GameSurfaceProps {
  categoryId: CategoryId;
  /** Where the tint is strongest. Soft buttons need an untinted background. */
  tintEdge?: Edge;
  children: ReactNode;
}

/** A full screen in a game's tint, with its children inside the safe area. */
export function GameSurface({ categoryId, tintEdge = 'bottom', children }: GameSurfaceProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { blackout = false } = CHALLENGES[categoryId];
  const appScheme = use(SchemeContext);
  const scheme = blackout ? 'dark' : appScheme;
  return (
    <SchemeContext value={scheme}>
      {blackout && isFocused && <SystemBars scheme="dark" />}
      <View
        style={[
          layout.fill,
          { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) },
          { backgroundColor: PALETTES[scheme].page },
          !blackout && getTintStyle(categoryId, scheme, tintEdge),
        ]}
      >
        {children}
      </View>
    </SchemeContext>
  );
}
