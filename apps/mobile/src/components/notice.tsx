import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { IconCards } from './ui/icon-cards';
import { Text } from './ui/text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, locked or error state, centred in the room it is given. */
export function Notice({ icon, title, body, children }: NoticeProps): ReactNode {
  const { isCompact } = useWindowClass();
  return (
    <View style={styles.notice}>
      <View style={styles.illustration}>
        <IconCards icon={icon} size={isCompact ? 72 : 112} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {body !== undefined && (
        <Text color="muted" align="center">
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingVertical: space.xl },
  illustration: { paddingBottom: space.sm },
});
