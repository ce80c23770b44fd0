import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { ChoiceButton, MARK_LOOKS } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { isBrokenBy, type OrderClue } from './clues';
import { ItemIcon } from './item-label';
import { formatItemToken, ItemSentence } from './item-sentence';
import type { ItemId } from './items';
import { logicRules, type LogicTrial } from './rules';
import { StepList } from './step-list';
import { formatClue, formatSlot } from './wording';

function JudgedClue({ clue, answer }: { clue: OrderClue; answer: ItemId[] | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isBroken = answer !== null && isBrokenBy(clue, answer);
  return (
    <View
      role="listitem"
      style={[
        styles.clue,
        { backgroundColor: palette.card, borderColor: palette[isBroken ? 'bad' : 'card'] },
      ]}
    >
      {answer && (
        <View accessible role="img" aria-label={t(isBroken ? 'logic.clueBroken' : 'logic.clueKept')}>
          <Icon {...MARK_LOOKS[isBroken ? 'wrong' : 'right']} size={18} />
        </View>
      )}
      <ItemSentence
        text={formatClue(t, clue, formatItemToken)}
        variant="caption"
        showsIcons
        style={layout.fill}
      />
    </View>
  );
}

function OrderRow({
  label,
  items,
  solution,
}: {
  label: string;
  items: ItemId[];
  solution: ItemId[];
}): ReactNode {
  const { t } = useTranslation();
  const hasBadges = items.some((item, index) => item !== solution[index]);
  return (
    <View style={styles.group}>
      <Text variant="caption" bold color="muted">
        {label}
      </Text>
      <View style={styles.row}>
        {items.map((item, index) => (
          <View key={item} accessible role="img" aria-label={formatSlot(t, index, item)} style={layout.fill}>
            <ChoiceButton
              hue="logic"
              mark={item === solution[index] ? undefined : 'wrong'}
              style={[styles.tile, hasBadges && styles.belowBadge]}
            >
              <ItemIcon item={item} size={22} />
              <Text variant="micro" bold maxScale={1.3}>
                {index + 1}
              </Text>
            </ChoiceButton>
          </View>
        ))}
      </View>
    </View>
  );
}

export function LogicPicture({ trial, answer }: PictureProps<LogicTrial, ItemId[]>): ReactNode {
  const { t } = useTranslation();
  const { clues, order } = trial;
  return (
    <View style={styles.picture}>
      <View role="list" style={styles.group}>
        {clues.map((clue, index) => (
          <JudgedClue key={index} clue={clue} answer={answer} />
        ))}
      </View>
      {answer && !logicRules.judge(trial, answer) && (
        <OrderRow label={t('logic.yourOrder')} items={answer} solution={order} />
      )}
      <OrderRow label={t('logic.rightOrder')} items={order} solution={order} />
      <StepList trial={trial} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: space.md },
  group: { gap: space.xs },
  row: { flexDirection: 'row', gap: 6 },
  clue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 2,
  },
  tile: { paddingTop: space.xs, borderRadius: radius.sm },
  // On a narrow tile, the badge would cover the icon.
  belowBadge: { paddingTop: space.lg },
});
