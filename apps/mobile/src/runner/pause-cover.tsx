import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Announced } from '@/components/announced';
import { IconTile } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { radius, space, type ColorName } from '@/theme/tokens';

export interface WayOut {
  label: string;
  note: string;
  onPress(): void;
}

interface PauseCoverProps {
  hue: ColorName;
  wayOut: WayOut;
  onResume(): void;
}

/** Hides the stage. The cover itself resumes too, in case the sheet ever fails to open. */
export function PauseCover({ hue, wayOut, onResume }: PauseCoverProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}>
      <Pressable
        role="button"
        aria-label={t('play.tapToResume')}
        onPress={onResume}
        style={[layout.centered, styles.cover]}
      >
        <IconTile icon={Play} color={hue} size={88} />
      </Pressable>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        enableOverDrag={false}
        animateOnMount={!still}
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
            {wayOut.note}
          </Text>
          <Button label={t('play.resume')} onPress={onResume} />
          <Button tone="soft" label={wayOut.label} onPress={wayOut.onPress} />
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  cover: { height: '60%' },
  sheet: {
    gap: space.md,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
});
