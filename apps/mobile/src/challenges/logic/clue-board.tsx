import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { useTextScale } from '@/theme/text-scale';
import { withOpacity } from '@/theme/colors';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { ClueCard } from './clue-card';
import type { OrderClue } from './clues';
import type { ItemId } from './items';

/** The window height from which the clues can spread out under a title. */
const ROOMY_HEIGHT = { base: 400, perClue: 70 };
/** Less than a whole board, so that a clue cut by the edge is still in view afterwards. */
const SCROLL_SHARE = 0.7;

/** When the clues don't all fit, it scrolls and says that there are more. */
export function ClueBoard({ clues, answer }: { clues: OrderClue[]; answer: ItemId[] | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const textScale = useTextScale();
  const roomy =
    useWindowDimensions().height >= ROOMY_HEIGHT.base + ROOMY_HEIGHT.perClue * clues.length * textScale;
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View style={[layout.fill, styles.board, { backgroundColor: withOpacity(palette.logic, 0.09) }]}>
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
        contentContainerStyle={[styles.content, roomy && styles.roomyContent]}
      >
        {roomy && (
          <Text variant="heading" color="logic" align="center">
            {t('logic.task')}
          </Text>
        )}
        <View role="list" style={{ gap: roomy ? space.sm : space.xs }}>
          {clues.map((clue, index) => (
            <ClueCard key={index} clue={clue} answer={answer} roomy={roomy} />
          ))}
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
            <Text variant="caption" bold color="card" maxScale={1.3}>
              {t('logic.moreClues')}
            </Text>
            <Icon icon={ChevronDown} color="card" size={16} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: radius.lg },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
  roomyContent: { padding: space.md, gap: space.md },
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
