import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme/scheme';
import { useTextScale } from '@/theme/text-scale';
import { space } from '@/theme/tokens';

import { layout } from './layout';

// Below this height, counted at standard text size, pinned buttons would leave too little to read.
const PINNING_HEIGHT = 520;

interface PageProps {
  children: ReactNode;
  /** The main actions, kept in view at the bottom where there is room. */
  footer?: ReactNode;
  /** Keeps the footer in view at any text size. */
  alwaysPinned?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling, centred column inside the safe area. */
export function Page({ children, footer, alwaysPinned, inTabs, scrollRef }: PageProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasRoom = useWindowDimensions().height / useTextScale() >= PINNING_HEIGHT;
  const pinned = alwaysPinned || hasRoom;
  const actions = footer && <View style={[layout.column, styles.footer]}>{footer}</View>;
  return (
    <View
      style={[
        layout.fill,
        { backgroundColor: palette.page, paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom },
      ]}
    >
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={layout.grow}>
        <View style={[layout.column, styles.content]}>{children}</View>
        {!pinned && actions}
      </ScrollView>
      {pinned && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingVertical: space.lg },
  footer: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
});
