import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { getLipStyle } from '@/components/ui/lip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n/use-translation';
import { GAME_COLORS, radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { useTrialState } from '../use-trial-state';

/** Less than a page, so that a partly hidden clue is fully visible after scrolling. */
const SCROLL_FRACTION = 0.7;

interface ClueListProps {
  ref: Ref<View>;
  stageKey: number;
  gap: number;
  children: ReactNode;
}

/** Centres the clue cards in the remaining height. If they overflow, it scrolls and shows a button that says so. */
export function ClueList({ ref, stageKey, gap, children }: ClueListProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useTrialState(stageKey, 0);
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stageKey]);
  const hasMore = contentHeight - height - offset > space.sm;
  return (
    <View ref={ref} style={layout.fill}>
      <ScrollView
        ref={scrollViewRef}
        role="group"
        aria-label={t('logic.clueList')}
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.content, { gap }]}
      >
        {children}
      </ScrollView>
      <Touchable
        testID="more-clues"
        multiTouch
        onPress={() =>
          scrollViewRef.current?.scrollTo({ y: offset + height * SCROLL_FRACTION, animated: false })
        }
        style={(isPressed) => [styles.moreTarget, isPressed && styles.pressed, !hasMore && layout.hidden]}
      >
        <View style={[layout.tightRow, styles.more, getLipStyle(GAME_COLORS.logic.lip, false, 3)]}>
          <Text variant="micro" bold color="onCover" maxScale={1.3}>
            {t('logic.moreClues')}
          </Text>
          <Icon icon={ChevronDown} color="onCover" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  moreTarget: {
    position: 'absolute',
    bottom: -space.xs,
    end: 0,
    height: TOUCH_SIZE,
    justifyContent: 'flex-end',
  },
  pressed: { transform: [{ translateY: 3 }] },
  more: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: GAME_COLORS.logic.base,
  },
});
