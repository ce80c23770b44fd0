import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { leaveScreen } from '@/components/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

export function Headline({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useWindowClass();
  const align = isCompact ? 'start' : 'center';
  return (
    <View style={isCompact && styles.compactRow}>
      <View style={styles.close}>
        <IconButton testID="close" icon={X} label={t('common.close')} onPress={leaveScreen} />
      </View>
      <View style={isCompact && layout.fill}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align={align}>
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="muted" align={align}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compactRow: { flexDirection: 'row-reverse', gap: space.sm },
  close: { alignItems: 'flex-end' },
});
