import { useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { TopBar } from '@/components/top-bar';
import { Button } from '@/components/ui/button';
import { CategoryCover } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { GameSurface } from '@/runner/game-surface';
import { useTextScale } from '@/theme/text-scale';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { InCategory } from '../category-route';
import { Example } from './example';

/** The window height, at the standard text size, from which the rule fits above the example. */
const MIN_HEIGHT_WITH_RULE = 540;

function Introduction({ categoryId, onBegin }: InCategory & { onBegin(): void }): ReactNode {
  const { t } = useTranslation();
  const { isShort, isCompact } = useWindowClass();
  const hasLargeText = useTextScale() > 1.3;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.introduction}>
        {!isShort && !hasLargeText && (
          <CategoryCover
            categoryId={categoryId}
            style={[styles.cover, { aspectRatio: isCompact ? 2 : 8 / 5 }]}
          />
        )}
        <Text align="center">{t(`categories.${categoryId}.rule`)}</Text>
      </ScrollView>
      <Button
        testID="begin-example"
        compact
        tone="soft"
        icon={Play}
        label={t('howTo.begin')}
        onPress={onBegin}
      />
    </>
  );
}

interface LessonAction {
  testID: string;
  label: string;
  onPress(): void;
}

/** A game's rule and examples to try. `action` stays in view throughout. */
export function Lesson({ categoryId, action }: InCategory & { action: LessonAction }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { isShort, isCompact } = useWindowClass();
  const hasRoomForRule = useWindowDimensions().height / useTextScale() >= MIN_HEIGHT_WITH_RULE;
  // Lights and signals would pass while the player is still reading, so they wait for a tap.
  const hasSteps = CHALLENGES[categoryId].getSteps !== undefined;
  const [hasBegun, setHasBegun] = useState(hasRoomForRule && !hasSteps);

  return (
    <GameSurface categoryId={categoryId} tintEdge="top">
      <View style={[layout.fill, layout.column, styles.lesson, !isCompact && styles.tallLesson]}>
        <TopBar>
          <Text role="heading" variant={isCompact ? 'label' : 'heading'} maxScale={1.1} style={layout.fill}>
            {t(`categories.${categoryId}.name`)}
          </Text>
          {isShort && <Button compact {...action} />}
        </TopBar>
        {hasBegun ? (
          <View style={layout.fill}>
            {isFocused && (
              <Example categoryId={categoryId} showsRule={hasRoomForRule && !(hasSteps && isCompact)} />
            )}
          </View>
        ) : (
          <Introduction categoryId={categoryId} onBegin={() => setHasBegun(true)} />
        )}
        {!isShort && <Button compact={isCompact} {...action} />}
      </View>
    </GameSurface>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: space.sm, paddingVertical: space.sm },
  tallLesson: { gap: space.md, paddingBottom: space.lg },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  cover: { width: '100%', borderRadius: radius.lg },
});
