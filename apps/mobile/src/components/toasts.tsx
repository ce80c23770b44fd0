import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import { Icon } from './ui/icon';
import { layout } from './layout';
import { Text } from './ui/text';

const ICONS = { success: CircleCheck, info: Info, error: TriangleAlert };

type ToastKind = keyof typeof ICONS;

export function toast(kind: ToastKind, message: string): void {
  Toast.show({ text1: message, props: { kind }, visibilityTime: 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function Message({ kind, text }: { kind: ToastKind; text?: string }): ReactNode {
  const palette = usePalette();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => Toast.hide()} style={layout.column}>
      <View
        testID="toast"
        role="alert"
        style={[layout.row, styles.message, { backgroundColor: palette.ink }]}
      >
        <Icon icon={ICONS[kind]} color="page" />
        <Text color="page" style={layout.fill}>
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const config: ToastConfig = {
  message: ({ isVisible, text1, props }) => isVisible && <Message kind={props.kind} text={text1} />,
};

/** Where toasts appear. A native modal hides the root's, so it mounts its own. */
export function ToastOutlet(): ReactNode {
  return <Toast type="message" config={config} topOffset={useSafeAreaInsets().top + space.md} />;
}

const styles = StyleSheet.create({
  message: { padding: space.lg, borderRadius: radius.lg },
});
