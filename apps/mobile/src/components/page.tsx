import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme/scheme';
import { space, TAB_BAR_HEIGHT } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { ViewportHeightContext } from './deferred';
import { layout } from './layout';

// Below this height, divided by the text scale, a pinned footer would leave too little to read.
const MIN_PINNING_HEIGHT = 380;

export interface PageProps {
  children: ReactNode;
  /** Extends to the window's edges and under the status bar. */
  header?: ReactNode;
  /** The main actions, pinned to the bottom if the window is tall enough. */
  footer?: ReactNode;
  /** Omits the bottom inset, which the tab bar applies. */
  inTabs?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling, centred column inside the safe area. */
export function Page({ children, header, footer, inTabs, scrollRef }: PageProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isCompact, height, textScale } = useWindowClass();
  const isPinned = height / textScale >= MIN_PINNING_HEIGHT;
  const viewportHeight = height - insets.top - insets.bottom - (inTabs ? TAB_BAR_HEIGHT : 0);
  const sideInsets = { paddingHorizontal: Math.max(insets.left, insets.right) };
  const spacing = isCompact && styles.compact;
  const actions = footer && (
    <View style={sideInsets}>
      <View style={[layout.column, styles.footer, spacing]}>{footer}</View>
    </View>
  );
  return (
    <View
      style={[
        layout.fill,
        {
          backgroundColor: palette.page,
          paddingTop: header ? 0 : insets.top,
          paddingBottom: inTabs ? 0 : insets.bottom,
        },
      ]}
    >
      <ScrollView ref={scrollRef} tabIndex={0} bounces={!header} contentContainerStyle={layout.grow}>
        {header}
        <View style={[layout.grow, sideInsets]}>
          <View style={[layout.column, styles.content, spacing]}>
            <ViewportHeightContext value={viewportHeight}>{children}</ViewportHeightContext>
          </View>
        </View>
        {!isPinned && actions}
      </ScrollView>
      {isPinned && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
  compact: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.sm },
});
