import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type AppTextProps } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { useTextScale } from '@/theme/text-scale';
import { TYPE_SCALE, type TypeVariant } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { ItemIcon } from './item-label';
import { ITEM_LOOKS } from './item-looks';
import type { ItemId } from './items';
import { NO_WRAP_STYLE } from './no-wrap';
import { formatItemName, type ItemFormatter } from './wording';

const DELIMITER = '|';
const NARROW_NO_BREAK_SPACE = '\u202F';

export const formatItemToken: ItemFormatter = (_t, item) => DELIMITER + item + DELIMITER;

function InlineIcon({ item, variant }: { item: ItemId; variant: TypeVariant }): ReactNode {
  const type = TYPE_SCALE[variant];
  const size = (type.size + 2) * Math.min(useTextScale(), type.maxScale) * useWindowClass().sizeScale;
  return (
    <>
      {/* Shorter than the icon, which therefore extends below the baseline and is level with the letters. */}
      <View style={{ width: size, height: size * 0.8 }}>
        <View style={StyleSheet.absoluteFill}>
          <ItemIcon item={item} size={size} />
        </View>
      </View>
      {NARROW_NO_BREAK_SPACE}
    </>
  );
}

interface ItemSentenceProps extends AppTextProps {
  /** A sentence whose items were formatted with `formatItemToken`. */
  text: string;
  variant: TypeVariant;
  showsIcons?: boolean;
}

/** A sentence with each item's name in bold and in the item's colour. */
export function ItemSentence({ text, variant, showsIcons, ...props }: ItemSentenceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text {...props} variant={variant}>
      {text.split(DELIMITER).map((part, index) => {
        if (index % 2 === 0) return part;
        const item = part as ItemId;
        return (
          <Text key={index} variant={variant} bold color={ITEM_LOOKS[item].color} style={NO_WRAP_STYLE}>
            {showsIcons && <InlineIcon item={item} variant={variant} />}
            {formatItemName(t, item)}
          </Text>
        );
      })}
    </Text>
  );
}
