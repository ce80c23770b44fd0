import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import { ItemIcon } from './item-label';
import { formatItemToken, ItemSentence } from './item-sentence';
import type { LogicTrial } from './rules';
import { listDeductions } from './solver';
import { formatClue, formatSlot, formatStep } from './wording';

/** The worked solution: one card for each placement, with the clues and the steps that lead to it. */
export function StepList({ trial }: { trial: LogicTrial }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.list}>
      <Text variant="caption" bold color="muted">
        {t('logic.stepByStep')}
      </Text>
      {listDeductions(trial.clues, trial.tray).map(({ item, slotIndex, steps }) => (
        <View key={item} style={[styles.card, { backgroundColor: palette.card }]}>
          <View style={layout.tightRow}>
            <ItemIcon item={item} size={18} />
            <Text variant="caption" bold style={layout.shrink}>
              {formatSlot(t, slotIndex, item)}
            </Text>
          </View>
          {steps.map((step, index) => (
            <View key={index} accessible testID="solver-step">
              {step.rule === 'clue' && (
                <View style={[styles.quote, { borderColor: palette.logic }]}>
                  <Text variant="caption" color="muted">
                    {formatClue(t, step.clue)}
                  </Text>
                </View>
              )}
              <ItemSentence text={formatStep(t, step, formatItemToken)} variant="caption" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  card: { gap: space.sm, padding: space.md, borderRadius: radius.sm },
  quote: { marginBottom: 2, paddingStart: space.sm, borderStartWidth: 3 },
});
