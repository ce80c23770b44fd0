import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { COLUMN_WIDTH, radius, space } from '@/theme/tokens';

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
  return (
    <Portal>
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
    </Portal>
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
