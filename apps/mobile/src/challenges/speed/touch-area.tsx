import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radius } from '@/theme/tokens';

/** Covers its parent and reports each finger as it lands, Space, and a screen reader's activation. */
export function TouchArea({ onTouch }: { onTouch(): void }): ReactNode {
  const { t } = useTranslation();

  // Unlike Tap, a manual gesture outlasts a long hold and still hears a second finger.
  const landing = Gesture.Manual().runOnJS(true).onTouchesDown(onTouch);
  const activation =
    Platform.OS === 'web'
      ? // A click that counts presses is a finger lifting, which is no tap.
        { onClick: ({ detail }: UIEvent) => detail === 0 && onTouch() }
      : { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onTouch };

  return (
    <GestureDetector gesture={landing} touchAction="pan-y">
      <View
        {...activation}
        accessible
        testID="touch-area"
        role="button"
        aria-label={t('speed.touchArea')}
        style={[StyleSheet.absoluteFill, styles.area]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { borderRadius: radius.lg },
});
