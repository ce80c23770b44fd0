import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';

import type { PatternsTrial } from './rules';
import { unfold, writeMove, type Hop } from './series';
import { hopShape, spotOf, trailPath, type Spot } from './trail';

const ANCHOR_SIZE = 80;

function CentredOn({ spot, children }: { spot: Spot; children: ReactNode }): ReactNode {
  return (
    <View style={[layout.centered, styles.anchor, { start: `${spot.x}%`, top: `${spot.y}%` }]}>
      {children}
    </View>
  );
}

interface StoneProps {
  index: number;
  text: string;
  size: number;
  /** How many digits the type leaves room for. */
  digits: number;
  goal?: boolean;
}

function Stone({ index, text, size, digits, goal }: StoneProps): ReactNode {
  const palette = usePalette();
  const fontSize = Math.round(size * Math.min(0.46, 1.2 / digits));
  const look = {
    width: size,
    height: size,
    backgroundColor: palette[goal ? 'patterns' : 'card'],
    borderColor: withOpacity(palette.patterns, 0.35),
  };
  return (
    <CentredOn spot={spotOf(index)}>
      <View style={[layout.centered, styles.stone, look]}>
        <Text
          bold
          align="center"
          color={goal ? 'card' : 'ink'}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {text}
        </Text>
      </View>
    </CentredOn>
  );
}

/** `aside` is for the one of two series that doesn't lead to the answer. */
function HopLabel({ hop, aside }: { hop: Hop; aside: boolean }): ReactNode {
  const palette = usePalette();
  const text = writeMove(hop);
  return (
    <CentredOn spot={hopShape(hop).peak}>
      <View style={[styles.step, { backgroundColor: palette[aside ? 'muted' : 'patterns'] }]}>
        <Text variant={text.length > 3 ? 'micro' : 'caption'} bold color="card" align="center" maxScale={1}>
          {text}
        </Text>
      </View>
    </CentredOn>
  );
}

interface SteppingStonesProps {
  trial: PatternsTrial;
  /** Shows the answer and the step between each pair of terms. */
  solved: boolean;
  stoneSize: number;
  style: StyleProp<ViewStyle>;
  testID?: string;
}

/** A series as a trail of stones. The last one is the number to find. */
export function SteppingStones({ trial, solved, stoneSize, style, testID }: SteppingStonesProps): ReactNode {
  const palette = usePalette();
  const { terms, rule, answer } = trial;
  const hops = solved ? unfold(rule, terms.length + 1).hops : [];
  const digits = String(Math.max(...terms)).length;
  const goal = solved ? String(answer) : '?';
  return (
    <Flow direction="ltr" style={[styles.drawing, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path
            d={solved ? hops.map((hop) => hopShape(hop).path).join('') : trailPath(terms.length + 1)}
            fill="none"
            stroke={palette.patterns}
            strokeOpacity={0.6}
            strokeWidth={solved ? 2 : 3}
            strokeDasharray={solved ? undefined : [0.1, 7]}
            strokeLinecap="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
        <Stone
          goal
          index={terms.length}
          text={goal}
          size={stoneSize}
          digits={Math.max(digits, goal.length)}
        />
        {hops.map((hop) => (
          <HopLabel key={hop.to} hop={hop} aside={(terms.length - hop.to) % rule.stride !== 0} />
        ))}
      </View>
      <View
        testID={testID}
        accessible
        role="img"
        aria-label={terms.join(', ')}
        style={StyleSheet.absoluteFill}
      >
        {terms.map((term, index) => (
          <Fragment key={index}>
            {/* Keeps 2 and 4 from running together as 24 when the series is read as text. */}
            {index > 0 && <Text style={styles.separator}> </Text>}
            <Stone index={index} text={String(term)} size={stoneSize} digits={digits} />
          </Fragment>
        ))}
      </View>
    </Flow>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', pointerEvents: 'none' },
  anchor: { position: 'absolute', width: ANCHOR_SIZE, height: ANCHOR_SIZE, margin: -ANCHOR_SIZE / 2 },
  stone: { borderRadius: radius.pill, borderWidth: 2 },
  step: { paddingHorizontal: space.xs, minWidth: space.xxl, borderRadius: radius.pill },
  separator: { position: 'absolute' },
});
