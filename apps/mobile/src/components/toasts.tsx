import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SchemeContext } from '@/theme/scheme';
import { space, TOUCH_SIZE } from '@/theme/tokens';

import { layout } from './layout';
import { Card } from './ui/card';
import { IconTile } from './ui/icon';
import { Text } from './ui/text';
import { useIsNarrow } from './use-is-narrow';

const VISIBLE_MS = 5000;
// Clears the row of Back, Close and Pause.
const TOP_MARGIN = TOUCH_SIZE + space.xl;

const ICONS = {
  success: { icon: 'circle-check', color: 'good' },
  info: { icon: Info, color: 'brand' },
  error: { icon: TriangleAlert, color: 'bad' },
} as const;

type ToastKind = keyof typeof ICONS;

interface ToastCardProps {
  kind: ToastKind;
  message: string;
  detail?: string;
}

export function displayToast(kind: ToastKind, message: string, detail?: string): void {
  Toast.show({ props: { kind, message, detail }, visibilityTime: VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(detail ? `${message} ${detail}` : message);
}

function ToastCard({ kind, message, detail }: ToastCardProps): ReactNode {
  // Not the library's `topOffset`, which is fixed when a toast is shown: at launch the insets arrive later.
  const marginTop = useSafeAreaInsets().top + TOP_MARGIN;
  const inverseScheme = use(SchemeContext) === 'dark' ? 'light' : 'dark';
  const isNarrow = useIsNarrow();
  return (
    <SchemeContext value={inverseScheme}>
      <View testID="toast" style={[layout.column, { marginTop }]}>
        <Card role="alert" tabIndex={-1} onPress={() => Toast.hide()} style={[layout.row, styles.card]}>
          {!isNarrow && <IconTile {...ICONS[kind]} size={36} />}
          <View style={layout.fill}>
            <Text variant="label">{message}</Text>
            {detail !== undefined && <Text variant="caption">{detail}</Text>}
          </View>
        </Card>
      </View>
    </SchemeContext>
  );
}

const config: ToastConfig = { card: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

/** Renders the toasts. A native modal covers the root's outlet, so it mounts its own. */
export function ToastOutlet(): ReactNode {
  return <Toast type="card" config={config} topOffset={0} />;
}

const styles = StyleSheet.create({
  card: { padding: space.md },
});
