import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARK_LOOKS } from '@/components/answer-key';
import { Flow } from '@/components/flow';
import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Txt } from '@/components/txt';
import { usePalette } from '@/theme/scheme';
import { radius, space, wash } from '@/theme/tokens';

import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import { writePlace } from './wording';

interface PlacesProps {
  placed: ItemId[];
  order: ItemId[];
  /** Marks each place against the right order. */
  judged?: boolean;
}

/** The numbered places, first to last, with the items put in them so far. */
export function Places({ placed, order, judged }: PlacesProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Flow direction="ltr" style={styles.row}>
      {order.map((rightItem, place) => {
        const item = placed.at(place);
        const mark = judged ? MARK_LOOKS[item === rightItem ? 'right' : 'wrong'] : null;
        const accent = mark?.color ?? (place === placed.length ? 'logic' : null);
        const look = accent
          ? { borderColor: palette[accent], backgroundColor: wash(palette[accent]) }
          : item
            ? { borderColor: palette.line, backgroundColor: palette.card }
            : [styles.waiting, { borderColor: wash(palette.muted, 0.4) }];
        return (
          <View
            key={place}
            accessible
            role="img"
            aria-label={writePlace(t, place, item)}
            style={[layout.fill, layout.centered, styles.place, look]}
          >
            {item && <Glyph {...ITEM_LOOKS[item]} size={24} />}
            <View style={styles.number}>
              <Txt variant={item ? 'micro' : 'label'} bold color={accent ? 'ink' : 'muted'} maxScale={1.3}>
                {place + 1}
              </Txt>
              {mark && <Glyph {...mark} size={16} />}
            </View>
          </View>
        );
      })}
    </Flow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  place: { height: 52, borderRadius: radius.sm, borderWidth: 2 },
  number: { flexDirection: 'row', alignItems: 'center' },
  waiting: { borderStyle: 'dashed' },
});
