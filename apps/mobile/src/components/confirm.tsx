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
  type Text,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, radius, space } from '@/theme/tokens';

import { Flow, useFlowDirection } from './flow';
import { layout } from './layout';
import { Pill } from './pill';
import { Txt } from './txt';

const MAX_WINDOW_FRACTION = 0.9;

/** Returns sizes in points: on iOS, Dialog resolves a percentage maxHeight against its own content. */
function useDialogSize(): { width: number; maxHeight: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(MAX_WINDOW_FRACTION * width, COLUMN_WIDTH - 2 * space.xxl),
    maxHeight: MAX_WINDOW_FRACTION * (height - insets.top - insets.bottom),
  };
}

interface ConfirmProps {
  title: string;
  children: ReactNode;
  action: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A question in a dialog, open for as long as it is mounted. */
export function Confirm({
  title,
  children,
  action,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  const direction = useFlowDirection();
  const size = useDialogSize();
  const titleRef = useRef<Text>(null);

  function focusTitle(): void {
    if (Platform.OS === 'ios' && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  const dialog = (
    <Dialog visible onDismiss={onCancel} style={[styles.dialog, size]}>
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Txt ref={titleRef} role="heading" variant="heading" onLayout={focusTitle}>
          {title}
        </Txt>
        {children}
        <View style={layout.wrap}>
          <Pill
            testID="cancel"
            tone="soft"
            label={t('common.cancel')}
            onPress={onCancel}
            style={layout.grow}
          />
          <Pill
            tone={destructive ? 'danger' : 'primary'}
            label={action}
            onPress={onConfirm}
            style={layout.grow}
          />
        </View>
      </ScrollView>
    </Dialog>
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
