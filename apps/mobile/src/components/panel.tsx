import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Card, TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/theme/scheme';
import { radius, space, wash, type ColorName } from '@/theme/tokens';

interface PanelProps extends Pick<ViewProps, 'aria-label' | 'testID' | 'children'> {
  fill?: ColorName;
  onPress?(): void;
  /** Places the card among its neighbours. */
  style?: StyleProp<ViewStyle>;
  /** Lays out what is inside. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** A flat round card. With `onPress`, the whole of it is one button. */
export function Panel({
  fill = 'card',
  onPress,
  style,
  contentStyle,
  children,
  ...props
}: PanelProps): ReactNode {
  const palette = usePalette();
  const content = [styles.content, contentStyle];
  return (
    <Card
      mode="contained"
      style={[styles.round, { backgroundColor: palette[fill] }, style]}
      contentStyle={styles.grow}
    >
      {onPress ? (
        <TouchableRipple
          {...props}
          role="button"
          borderless
          onPress={onPress}
          rippleColor={wash(palette.ink)}
          style={[styles.round, styles.grow]}
        >
          <View style={content}>{children}</View>
        </TouchableRipple>
      ) : (
        <View {...props} style={content}>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.lg },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
});
