import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { countLives, getEndlessScore, LIFE_COUNT } from '@/modes/endless';
import { range } from '@/rules/arithmetic';
import type { Run } from '@/runner/run';
import { useDeferredRunState } from '@/runner/use-run';
import { usePalette } from '@/theme/scheme';
import { TOUCH_SIZE } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

function Life({ isRemaining }: { isRemaining: boolean }): ReactNode {
  const { bad } = usePalette();
  const { isShort, sizeScale } = useWindowClass();
  return (
    <Icon icon={Heart} color="bad" fill={isRemaining ? bad : 'none'} size={isShort ? 20 : 28 * sizeScale} />
  );
}

function Lives({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const count = useDeferredRunState(run, ({ attempts }) => countLives(attempts));
  return (
    <View
      testID="lives"
      accessible
      role="img"
      aria-label={t('endless.lives', { count })}
      style={[layout.tightRow, styles.lives]}
    >
      {range(LIFE_COUNT).map((index) => (
        <Life key={index} isRemaining={index < count} />
      ))}
    </View>
  );
}

function Score({ run }: { run: Run }): ReactNode {
  const { isShort } = useWindowClass();
  const score = useDeferredRunState(run, ({ attempts }) => getEndlessScore(attempts));
  return (
    <Text
      testID="endless-score"
      variant={isShort ? 'label' : 'heading'}
      align="end"
      maxScale={1.1}
      style={styles.score}
    >
      {score}
    </Text>
  );
}

export function EndlessProgress({ run }: { run: Run }): ReactNode {
  return (
    <View style={layout.row}>
      <Lives run={run} />
      <Score run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  lives: { flex: 1, justifyContent: 'center' },
  // As wide as the Pause button, which centres the lives.
  score: { minWidth: TOUCH_SIZE },
});
