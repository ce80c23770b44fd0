import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/theme/tokens';

import { Flow, useFlowDirection } from '../flow';
import { layout } from '../layout';
import { Button } from './button';
import { Text } from './text';

const MAX_WIDTH = 416;
const MAX_WINDOW_FRACTION = 0.9;

/** Returns sizes in points: on iOS, Dialog resolves a percentage maxHeight against its own content. */
function useDialogSize(): { width: number; maxHeight: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(MAX_WINDOW_FRACTION * width, MAX_WIDTH),
    maxHeight: MAX_WINDOW_FRACTION * (height - insets.top - insets.bottom),
  };
}

interface DialogProps {
  title: string;
  children: ReactNode;
  action: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A question in a dialog, open for as long as it is mounted. */
export function Dialog({
  title,
  children,
  action,
  destructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const direction = useFlowDirection();
  const size = useDialogSize();
  const titleRef = useRef<NativeText>(null);

  function focusTitle(): void {
    if (Platform.OS === 'ios' && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  const dialog = (
    <PaperDialog visible onDismiss={onCancel} style={[styles.dialog, size]}>
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text ref={titleRef} role="heading" variant="heading" onLayout={focusTitle}>
          {title}
        </Text>
        {children}
        <View style={layout.wrap}>
          <Button
            testID="cancel"
            tone="soft"
            label={t('common.cancel')}
            onPress={onCancel}
            style={layout.grow}
          />
          <Button
            tone={destructive ? 'danger' : 'primary'}
            label={action}
            onPress={onConfirm}
            style={layout.grow}
          />
        </View>
      </ScrollView>
    </PaperDialog>
  );
  // A native Modal moves and traps the focus, but iOS cannot present the share sheet while one is closing.
  if (Platform.OS === 'ios') return <Portal>{dialog}</Portal>;
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <Flow direction={direction} style={layout.fill}>
        {dialog}
      </Flow>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.lg,
  },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
