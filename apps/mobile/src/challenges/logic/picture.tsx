import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { ClueCard } from './clue-card';
import type { ItemId } from './items';
import { logicRules, type LogicTrial } from './rules';
import { SlotRow } from './slot-row';

export function LogicPicture({ trial, answer }: PictureProps<LogicTrial, ItemId[]>): ReactNode {
  const { t } = useTranslation();
  const { clues, order } = trial;
  return (
    <View style={styles.stack}>
      <View role="list" style={styles.stack}>
        {clues.map((clue, index) => (
          <ClueCard key={index} clue={clue} answer={answer} />
        ))}
      </View>
      {answer && !logicRules.judge(trial, answer) && (
        <>
          <Text variant="caption" color="muted">
            {t('logic.yourOrder')}
          </Text>
          <SlotRow selectedItems={answer} correctOrder={order} judged />
        </>
      )}
      <Text variant="caption" color="muted">
        {t('logic.rightOrder')}
      </Text>
      <SlotRow selectedItems={order} correctOrder={order} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
