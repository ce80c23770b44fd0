import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { getCoverBackground } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { mixColors } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { CardSymbols } from './card-symbols';
import { describeCard, type SortingCard, type SortingRule } from './cards';
import { RULE_ICONS } from './rule-sign';

const FAN_CARDS = [
  { tint: 0.26, transform: [{ translateX: '-18%' }, { rotate: '-11deg' }, { scale: 0.88 }] },
  { tint: 0.26, transform: [{ translateX: '18%' }, { rotate: '11deg' }, { scale: 0.88 }] },
  { tint: 0.38, transform: [{ scale: 0.99 }] },
] as const;

export function CardFront({ card, testID }: { card: SortingCard; testID?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      testID={testID}
      role="img"
      aria-label={describeCard(card, t)}
      style={[
        styles.card,
        layout.centered,
        styles.front,
        { backgroundColor: palette.card, borderColor: palette.flexibility },
      ]}
    >
      <View style={styles.symbols}>
        <CardSymbols card={card} />
      </View>
    </View>
  );
}

/** Announces `rule` while the card is face down. */
export function RuleCard({ rule, heading }: { rule: SortingRule; heading: string }): ReactNode {
  const { isCompact, sizeScale } = useWindowClass();
  return (
    <View style={[styles.card, layout.centered, styles.back, getCoverBackground('flexibility')]}>
      <Icon icon={RULE_ICONS[rule]} color="onCover" size={(isCompact ? 52 : 88) * sizeScale} />
      <Text variant={isCompact ? 'label' : 'title'} color="onCover" align="center" maxScale={1}>
        {heading}
      </Text>
    </View>
  );
}

/** The rest of the deck, fanned out behind the current card. */
export function CardFan(): ReactNode {
  const { card, flexibility } = usePalette();
  return FAN_CARDS.map(({ tint, transform }, index) => (
    <View
      key={index}
      style={[styles.card, { backgroundColor: mixColors(card, flexibility, tint), transform }]}
    />
  ));
}

const styles = StyleSheet.create({
  // A card takes its parent's height, and is centred in it.
  card: {
    position: 'absolute',
    height: '100%',
    aspectRatio: 0.8,
    alignSelf: 'center',
    borderRadius: radius.lg,
  },
  front: { borderWidth: 2 },
  back: { gap: space.sm, padding: space.xs },
  symbols: { width: '88%', height: '88%' },
});
