import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { PictureProps } from '../challenge';
import { LightBoard } from './board';
import { LightPath } from './light-path';
import { getPlayback, getSteps, type MemoryTrial } from './rules';

/** Returns the step that a replay has reached, or null if none is running, and a function that starts one. */
function useReplay(trial: MemoryTrial): [number | null, () => void] {
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  useEffect(() => {
    if (stepIndex === null) return undefined;
    const steps = getSteps(trial, false);
    const nextIndex = stepIndex + 1 < steps.length ? stepIndex + 1 : null;
    const timer = setTimeout(() => setStepIndex(nextIndex), steps[stepIndex].ms);
    return () => clearTimeout(timer);
  }, [trial, stepIndex]);
  return [stepIndex, () => setStepIndex(0)];
}

/** The whole path with the player's mistake. Replay draws it again, in the trial's own rhythm. */
export function MemoryPicture({ trial, answer }: PictureProps<MemoryTrial, number[]>): ReactNode {
  const { t } = useTranslation();
  const { isCompact, sizeScale } = useWindowClass();
  const [stepIndex, startReplay] = useReplay(trial);
  const lights = trial.strokes.flat();
  const isReplaying = stepIndex !== null;
  const lightCount = isReplaying ? getPlayback(trial, stepIndex).shownCount : lights.length;
  return (
    <View style={[styles.picture, { maxWidth: isCompact ? 200 : 280 * sizeScale }]}>
      <View aria-hidden style={styles.board}>
        <LightBoard side={trial.side} litTiles={lights.slice(0, lightCount)} />
        <LightPath trial={trial} lightCount={lightCount} taps={isReplaying ? [] : (answer ?? [])} />
      </View>
      <Button
        testID="replay"
        compact
        tone="soft"
        icon={Play}
        label={t('memory.replay')}
        onPress={startReplay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', alignSelf: 'center', gap: space.sm },
  board: { width: '100%', aspectRatio: 1 },
});
