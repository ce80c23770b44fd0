import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Text } from '@/components/ui/text';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

const Dot = memo(function Dot({ isFilled }: { isFilled: boolean }): ReactNode {
  const { memory } = usePalette();
  return <View style={[styles.dot, { borderColor: memory }, isFilled && { backgroundColor: memory }]} />;
});

interface TurnHeadingProps {
  text: string;
  /** The runner announces verdicts itself. */
  isAnnounced: boolean;
  filledCount: number;
  total: number;
}

/** Says whose turn it is, over a dot for each light. */
export function TurnHeading({ text, isAnnounced, filledCount, total }: TurnHeadingProps): ReactNode {
  const { isCompact } = useWindowClass();
  return (
    <Announced message={isAnnounced ? text : null}>
      <Text variant={isCompact ? 'heading' : 'title'} align="center" maxScale={1}>
        {text}
      </Text>
      <View style={[styles.dots, { marginVertical: isCompact ? space.xs : space.sm }]}>
        {range(total).map((index) => (
          <Dot key={index} isFilled={index < filledCount} />
        ))}
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 7 },
  dot: { width: 11, height: 11, borderRadius: radius.pill, borderWidth: 1.5 },
});
