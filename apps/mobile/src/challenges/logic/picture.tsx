import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/txt';
import { space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { ClueCard } from './clue-card';
import type { ItemId } from './items';
import { Places } from './places';
import { logicRules, type LogicTrial } from './rules';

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
          <Txt variant="caption" color="muted">
            {t('logic.yourOrder')}
          </Txt>
          <Places placed={answer} order={order} judged />
        </>
      )}
      <Txt variant="caption" color="muted">
        {t('logic.rightOrder')}
      </Txt>
      <Places placed={order} order={order} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
