import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CategoryId } from '@/rules/categories';
import { GAME_COLORS } from '@/theme/tokens';

import { layout } from './layout';
import { Page, type PageProps } from './page';
import { CoverHighlight, getCoverBackground } from './ui/cover';

/** A `Page` whose header is on a game's gradient. */
export function CoverPage({
  categoryId,
  header,
  ...pageProps
}: PageProps & { categoryId: CategoryId }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <View style={layout.fill}>
      {isFocused && <StatusBar style="light" />}
      <Page
        {...pageProps}
        header={
          <View style={[styles.header, getCoverBackground(categoryId), padding]}>
            <CoverHighlight />
            <View style={layout.column}>{header}</View>
          </View>
        }
      />
      {/* Keeps the status bar readable once the header has scrolled away. */}
      <View
        style={[styles.statusBar, { height: insets.top, backgroundColor: GAME_COLORS[categoryId].base }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  statusBar: { position: 'absolute', top: 0, width: '100%' },
});
