import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import { layout } from '../layout';
import { Icon } from './icon';

/** The container of a tip or a hint. */
export function Callout({ children, style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View {...props} style={[layout.row, styles.callout, { backgroundColor: palette.warnTint }, style]}>
      <Icon icon={Lightbulb} color="warn" />
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.lg },
});
