import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { COLUMN_WIDTH, radius, space } from '@/theme/tokens';

import { Flow, useFlowDirection } from './flow';
import { layout } from './layout';
import { Pill } from './pill';
import { Txt } from './txt';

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
  const dialog = (
    <Dialog visible onDismiss={onCancel} style={styles.dialog}>
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Txt role="heading" variant="heading">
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
  // Paper's Dialog traps accessibility focus only on iOS; a native Modal traps it elsewhere.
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
    width: '90%',
    maxWidth: COLUMN_WIDTH - 2 * space.xxl,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.lg,
  },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
