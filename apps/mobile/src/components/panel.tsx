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
  const cardStyle = [styles.round, { backgroundColor: palette[fill] }];
  if (onPress) {
    return (
      <TouchableRipple
        {...props}
        role="button"
        borderless
        onPress={onPress}
        rippleColor={wash(palette.ink)}
        style={[cardStyle, style]}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
      </TouchableRipple>
    );
  }
  // On iOS, Card moves flexBasis, minWidth and maxWidth to an inner view, so `style` goes on a wrapper.
  return (
    <View style={style}>
      <Card mode="contained" style={[cardStyle, styles.grow]} contentStyle={styles.grow}>
        <View {...props} style={[styles.content, contentStyle]}>
          {children}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.lg },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
});
