import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Flow } from '@/components/flow';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';

import type { TrialPhase } from '../challenge';

const ICONS = { step: Eye, answer: Pointer, verdict: Route };
const ROOM_FOR_TITLE = { width: 380, height: 640 };

interface TurnHeadingProps {
  phase: TrialPhase['phase'];
  /** Lights shown so far, or repeated so far. */
  done: number;
  total: number;
}

/** Whose turn it is, and a dot for each light. */
export function TurnHeading({ phase, done, total }: TurnHeadingProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const roomy = width >= ROOM_FOR_TITLE.width && height >= ROOM_FOR_TITLE.height;
  const words = t(`memory.heading.${phase}`, { done, total });
  const filled = { backgroundColor: palette.memory, borderColor: palette.memory };
  const hollow = { borderColor: withOpacity(palette.muted, 0.45) };
  return (
    <>
      <IconTile icon={ICONS[phase]} color={phase === 'answer' ? 'memory' : 'muted'} />
      <Announced message={phase === 'verdict' ? null : words}>
        <Text
          variant={roomy ? 'title' : 'heading'}
          color={phase === 'answer' ? 'memory' : 'ink'}
          align="center"
          maxScale={1}
        >
          {words}
        </Text>
      </Announced>
      <Flow direction="ltr" aria-hidden style={styles.dots}>
        {range(total).map((step) => (
          <View key={step} style={[styles.dot, step < done ? filled : hollow]} />
        ))}
      </Flow>
    </>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: space.sm },
  dot: { width: 12, height: 12, borderRadius: radius.pill, borderWidth: 2 },
});
