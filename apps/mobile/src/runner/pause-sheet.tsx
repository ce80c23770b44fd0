import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';
import { CategoryCover } from '@/components/ui/cover';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { CategoryId } from '@/rules/categories';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

export interface PauseOptions {
  /** What quitting does to the run. */
  note: string;
  quitLabel: string;
  onQuit(): void;
  onRestart?(): void;
}

interface PauseSheetProps extends PauseOptions {
  categoryId: CategoryId;
  onResume(): void;
}

export function PauseSheet({
  categoryId,
  note,
  quitLabel,
  onQuit,
  onRestart,
  onResume,
}: PauseSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const isMotionReduced = useReducedMotion();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View style={[layout.column, styles.backdrop, { paddingTop: insets.top + space.sm }]}>
        <IconButton testID="pause-toggle" icon={Play} label={t('play.tapToResume')} onPress={onResume} />
        {!isShort && (
          <View style={[layout.fill, layout.centered]}>
            <CategoryCover categoryId={categoryId} style={styles.cover} />
          </View>
        )}
      </View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        enableOverDrag={false}
        animateOnMount={!isMotionReduced}
        topInset={insets.top}
      >
        <BottomSheetScrollView
          contentContainerStyle={StyleSheet.flatten([
            layout.column,
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom: insets.bottom + space.xl },
          ])}
        >
          <Announced role="alert" message={t('play.paused')}>
            <Text role="heading" variant="heading" align="center">
              {t('play.paused')}
            </Text>
          </Announced>
          <Text variant="caption" color="muted" align="center">
            {note}
          </Text>
          <Button testID="resume" multiTouch label={t('play.resume')} onPress={onResume} />
          <View style={layout.wrap}>
            {onRestart && (
              <Button
                testID="restart"
                multiTouch
                tone="soft"
                label={t('play.restart')}
                onPress={onRestart}
                style={styles.half}
              />
            )}
            <Button
              testID="quit"
              multiTouch
              tone="soft"
              label={quitLabel}
              onPress={onQuit}
              style={styles.half}
            />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { height: '55%' },
  cover: { width: '70%', aspectRatio: 8 / 5, borderRadius: radius.lg },
  sheet: {
    gap: space.md,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  half: { flexGrow: 1, minWidth: '45%' },
});
