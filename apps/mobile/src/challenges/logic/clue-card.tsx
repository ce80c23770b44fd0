import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { MarkBadge } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { useTextScale } from '@/theme/text-scale';
import { withOpacity } from '@/theme/colors';
import { radius, space, TYPE_SCALE } from '@/theme/tokens';

import { isBrokenBy, type OrderClue } from './clues';
import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import { nameOf, writeClue } from './wording';

const FENCE = '|';
// Keeps an icon on the same line as its name. Browsers need to be told as well.
const NARROW_NO_BREAK_SPACE = '\u202F';
const UNBROKEN = Platform.select<object>({ web: { whiteSpace: 'nowrap' } });

function Mention({ item }: { item: ItemId }): ReactNode {
  const { t } = useTranslation();
  const size = 18 * Math.min(useTextScale(), TYPE_SCALE.body.maxScale);
  return (
    <Text bold color={ITEM_LOOKS[item].color} style={UNBROKEN}>
      {/* Shorter than its icon, which so hangs a little below the baseline, level with the letters. */}
      <View style={{ width: size, height: size * 0.8 }}>
        <View style={StyleSheet.absoluteFill}>
          <Icon {...ITEM_LOOKS[item]} size={size} />
        </View>
      </View>
      {NARROW_NO_BREAK_SPACE + nameOf(t, item)}
    </Text>
  );
}

interface ClueCardProps {
  clue: OrderClue;
  /** Once there is one, the card shows whether it keeps or breaks the clue. */
  answer: ItemId[] | null;
  roomy?: boolean;
}

export function ClueCard({ clue, answer, roomy }: ClueCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const broken = answer !== null && isBrokenBy(clue, answer);
  // Every second part is an item, wherever the language puts them.
  const parts = writeClue(t, clue, (item) => FENCE + item + FENCE).split(FENCE);
  return (
    <View
      role="listitem"
      style={[
        styles.card,
        roomy && styles.roomy,
        {
          backgroundColor: palette.card,
          borderColor: broken ? palette.bad : withOpacity(palette.logic, 0.2),
        },
      ]}
    >
      <Text>
        {parts.map((part, index) => (index % 2 === 0 ? part : <Mention key={index} item={part as ItemId} />))}
      </Text>
      {answer && (
        <View
          accessible
          role="img"
          aria-label={t(broken ? 'logic.clueBroken' : 'logic.clueKept')}
          style={styles.corner}
        >
          <MarkBadge mark={broken ? 'wrong' : 'right'} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // paddingEnd keeps the text clear of the MarkBadge.
  card: {
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderRadius: radius.sm,
    borderWidth: 2,
  },
  roomy: { paddingVertical: space.md },
  corner: { position: 'absolute', top: 0, end: 0, width: space.lg, height: space.lg },
});
