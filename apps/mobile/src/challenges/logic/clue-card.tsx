import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkBadge } from '@/components/answer-key';
import { Glyph } from '@/components/glyph';
import { Txt } from '@/components/txt';
import { usePalette } from '@/theme/scheme';
import { useTextScale } from '@/theme/text-scale';
import { radius, space, TYPE_SCALE } from '@/theme/tokens';

import { isBrokenBy, type OrderClue } from './clues';
import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import { nameOf, writeClue } from './wording';

const FENCE = '|';
// Unlike the ordinary no-break space, this one also keeps an icon on the same line as its name.
const NARROW_NO_BREAK_SPACE = '\u202F';

function Mention({ item }: { item: ItemId }): ReactNode {
  const { t } = useTranslation();
  const size = 18 * Math.min(useTextScale(), TYPE_SCALE.body.maxScale);
  return (
    <Txt bold color={ITEM_LOOKS[item].color}>
      {/* Shorter than its icon, which so hangs a little below the baseline, level with the letters. */}
      <View style={{ width: size, height: size * 0.8 }}>
        <View style={StyleSheet.absoluteFill}>
          <Glyph {...ITEM_LOOKS[item]} size={size} />
        </View>
      </View>
      {NARROW_NO_BREAK_SPACE + nameOf(t, item)}
    </Txt>
  );
}

/** One clue. Once there is an answer, it shows whether the answer keeps or breaks it. */
export function ClueCard({ clue, answer }: { clue: OrderClue; answer: ItemId[] | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const broken = answer !== null && isBrokenBy(clue, answer);
  // Every second part is an item, wherever the language puts them.
  const parts = writeClue(t, clue, (item) => FENCE + item + FENCE).split(FENCE);
  return (
    <View
      role="listitem"
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette[broken ? 'bad' : 'card'] }]}
    >
      <Txt>
        {parts.map((part, index) => (index % 2 === 0 ? part : <Mention key={index} item={part as ItemId} />))}
      </Txt>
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
  card: { paddingVertical: space.sm, paddingHorizontal: space.md, borderRadius: radius.sm, borderWidth: 2 },
  corner: { position: 'absolute', top: 0, end: 0, width: space.lg, height: space.lg },
});
