import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { StageProps } from '../challenge';
import { BOARD_FLEX, CardFlight } from './card-flight';
import { CardFan, CardFront, RuleCard } from './card-sides';
import { describeCard } from './cards';
import { PileRow } from './pile-row';
import { RuleSign } from './rule-sign';
import { isRuleSwitch, type FlexibilityTrial } from './rules';

/** Limits the board to a size at which the piles keep about the proportions of a card. */
function useBoardLimits(): ViewStyle {
  const { width, height } = useWindowDimensions();
  const maxWidth = Math.min(width, Math.max(320, 0.52 * height));
  return { maxWidth, maxHeight: 1.05 * maxWidth };
}

export function FlexibilityStage({
  trial,
  moment,
  onAnswer,
}: StageProps<FlexibilityTrial, number>): ReactNode {
  const { t } = useTranslation();
  const { isShort, isCompact } = useWindowClass();
  const boardLimits = useBoardLimits();

  const { card, rule } = trial;
  const isFaceDown = moment.phase === 'step';
  const heading = t(isRuleSwitch(trial) ? 'flexibility.headings.switch' : 'flexibility.headings.first');
  const instruction = t(`flexibility.rules.${rule}.order`);

  return (
    <View style={[layout.fill, layout.centered, { gap: isCompact ? space.sm : space.xl }]}>
      <Announced
        message={isFaceDown ? `${heading}. ${instruction}` : `${instruction}. ${describeCard(card, t)}`}
        style={styles.rule}
      >
        <RuleSign rule={rule} variant={isCompact ? 'heading' : 'title'} />
        {!isShort && (
          <Text variant="caption" color="muted" align="center" maxScale={1.1}>
            {t(`flexibility.rules.${rule}.values`)}
          </Text>
        )}
      </Announced>
      <View style={[styles.board, boardLimits]}>
        <View style={styles.cardRow}>
          <CardFan />
          <CardFlight
            key={JSON.stringify(trial)}
            pileIndex={moment.phase === 'verdict' ? moment.answer : null}
          >
            {isFaceDown ? (
              <RuleCard rule={rule} heading={heading} />
            ) : (
              <CardFront testID="dealt-card" card={card} />
            )}
          </CardFlight>
        </View>
        <View style={styles.gap} />
        <PileRow trial={trial} moment={moment} onAnswer={onAnswer} style={styles.pileRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { alignSelf: 'stretch' },
  board: { flex: 1, width: '100%' },
  cardRow: { flex: BOARD_FLEX.card },
  gap: { flex: BOARD_FLEX.gap },
  pileRow: { flex: BOARD_FLEX.piles },
});
