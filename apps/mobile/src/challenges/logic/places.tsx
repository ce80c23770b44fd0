import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerKey } from '@/components/answer-key';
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
  const next = { borderColor: palette.logic, backgroundColor: wash(palette.logic) };
  const later = [styles.later, { borderColor: wash(palette.muted, 0.4), backgroundColor: palette.page }];
  return (
    <Flow direction="ltr" style={styles.row}>
      {order.map((rightItem, place) => {
        const item = placed.at(place);
        const isNext = place === placed.length;
        return (
          <View
            key={place}
            accessible
            role="img"
            aria-label={writePlace(t, place, item)}
            // Each place lies over the next, which its tick or cross overlaps.
            style={[layout.fill, { zIndex: order.length - place }]}
          >
            <AnswerKey
              hue="logic"
              mark={judged ? (item === rightItem ? 'right' : 'wrong') : undefined}
              style={[styles.place, !item && (isNext ? next : later)]}
            >
              {item && <Glyph {...ITEM_LOOKS[item]} size={24} />}
              <Txt variant={item ? 'micro' : 'label'} bold color={isNext ? 'ink' : 'muted'} maxScale={1.3}>
                {place + 1}
              </Txt>
            </AnswerKey>
          </View>
        );
      })}
    </Flow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  place: { height: 52, borderRadius: radius.sm },
  later: { borderStyle: 'dashed' },
});
