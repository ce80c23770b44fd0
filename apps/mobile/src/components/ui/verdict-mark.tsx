import type { ReactNode } from 'react';
import { View } from 'react-native';

interface VerdictMarkProps {
  correct: boolean;
  color: string;
  size: number;
}

/** A tick or a cross made of plain views, because an SVG icon is too slow to mount with every verdict. */
export function VerdictMark({ correct, color, size }: VerdictMarkProps): ReactNode {
  const stroke = Math.max(1.25, size / 5);
  if (correct) {
    return (
      <View
        style={{
          direction: 'ltr',
          width: size,
          height: size * 0.6,
          borderColor: color,
          borderLeftWidth: stroke,
          borderBottomWidth: stroke,
          transform: [{ translateY: -size / 8 }, { rotate: '-45deg' }],
        }}
      />
    );
  }
  const line = { width: size, height: stroke, borderRadius: stroke, backgroundColor: color };
  return (
    <View style={[line, { transform: [{ rotate: '45deg' }] }]}>
      <View style={[line, { transform: [{ rotate: '90deg' }] }]} />
    </View>
  );
}
