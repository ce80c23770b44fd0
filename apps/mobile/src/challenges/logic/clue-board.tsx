import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Txt } from '@/components/txt';
import { usePalette } from '@/theme/scheme';
import { radius, space, TOUCH_SIZE, wash } from '@/theme/tokens';

/** Less than a whole board, so that a clue cut by the edge is still in view afterwards. */
const SCROLL_SHARE = 0.7;

/** Holds the clues. When they don't all fit, it scrolls and says that there are more. */
export function ClueBoard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View style={[layout.fill, styles.board, { backgroundColor: wash(palette.logic) }]}>
      <ScrollView
        ref={scroller}
        role="group"
        aria-label={t('logic.clueList')}
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, measured) => setContentHeight(measured)}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.y)}
        style={styles.board}
        contentContainerStyle={styles.content}
      >
        <View role="list" style={styles.list}>
          {children}
        </View>
      </ScrollView>
      {contentHeight - height - offset > space.lg && (
        <Pressable
          role="button"
          testID="more-clues"
          onPress={() => scroller.current?.scrollTo({ y: offset + height * SCROLL_SHARE, animated: false })}
          style={({ pressed }) => [styles.moreTarget, pressed && styles.pressed]}
        >
          <View style={[layout.tightRow, styles.more, { backgroundColor: palette.logic }]}>
            <Txt variant="caption" bold color="card" maxScale={1.3}>
              {t('logic.moreClues')}
            </Txt>
            <Glyph icon={ChevronDown} color="card" size={16} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: radius.lg },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
  list: { gap: space.xs },
  moreTarget: {
    position: 'absolute',
    bottom: -space.xs,
    alignSelf: 'center',
    height: TOUCH_SIZE,
    justifyContent: 'flex-end',
  },
  more: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
  pressed: { opacity: 0.7 },
});
