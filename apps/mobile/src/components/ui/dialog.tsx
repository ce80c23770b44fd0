import { useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/use-translation';
import { PaperTheme } from '@/theme/paper-theme';
import { space } from '@/theme/tokens';

import { Flow, useFlowDirection } from '../flow';
import { layout } from '../layout';
import { useIsNarrow } from '../use-is-narrow';
import { Button } from './button';
import { Card } from './card';
import { IconTile, type IconSource } from './icon';
import { Portal } from './portal';
import { Text } from './text';
import { Touchable } from './touchable';

/** Centres `children` over a backdrop. Without `onDismiss`, it blocks the screen until it unmounts. */
export function DialogOverlay({
  onDismiss,
  children,
}: {
  onDismiss?(): void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };
  return (
    <PaperTheme>
      <PaperModal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        {/* `TouchSurface` would hit-test a second finger against the targets under the dialog. */}
        <View
          style={[layout.fill, layout.centered, padding]}
          onTouchStart={(event) => event.stopPropagation()}
        >
          {/* Covers Paper's backdrop, which has no double-tap guard and plays Android's touch click. */}
          {onDismiss && (
            <Touchable
              testID="backdrop"
              accessible={false}
              role={undefined}
              tabIndex={-1}
              onPress={onDismiss}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.frame}>{children}</View>
        </View>
      </PaperModal>
    </PaperTheme>
  );
}

interface DialogProps {
  icon: IconSource;
  title: string;
  children: ReactNode;
  action: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A question in a dialog, open for as long as it is mounted. */
export function Dialog({
  icon,
  title,
  children,
  action,
  destructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const direction = useFlowDirection();
  const isNarrow = useIsNarrow();
  const titleRef = useRef<NativeText>(null);

  function focusTitle(): void {
    if (Platform.OS === 'ios' && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  const dialog = (
    <DialogOverlay onDismiss={onCancel}>
      <Card role="alertdialog" aria-label={title} style={styles.card}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={layout.row}>
            {!isNarrow && <IconTile icon={icon} color={destructive ? 'bad' : 'brand'} />}
            <Text ref={titleRef} role="heading" variant="heading" onLayout={focusTitle} style={layout.fill}>
              {title}
            </Text>
          </View>
          {children}
        </ScrollView>
        <View style={[layout.wrap, styles.buttons]}>
          <Button
            testID="cancel"
            tone="soft"
            label={t('common.cancel')}
            onPress={onCancel}
            style={layout.grow}
          />
          <Button
            testID="confirm"
            tone={destructive ? 'danger' : 'primary'}
            label={action}
            onPress={onConfirm}
            style={layout.grow}
          />
        </View>
      </Card>
    </DialogOverlay>
  );
  // A native Modal moves and traps the focus, but iOS cannot present the share sheet while one is closing.
  if (Platform.OS === 'ios') return <Portal>{dialog}</Portal>;
  // Translucent bars give the Modal's touches the app's coordinates, which the double-tap guard compares.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Flow direction={direction} style={layout.fill}>
        {dialog}
      </Flow>
    </Modal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's Surface stretches its inner view for a height, but not for `flex`.
  container: { height: '100%' },
  frame: { width: '90%', maxWidth: 440, flexShrink: 1 },
  card: { flexShrink: 1, gap: space.lg, padding: 20, borderRadius: 28 },
  content: { gap: space.md },
  buttons: { gap: space.sm },
});
