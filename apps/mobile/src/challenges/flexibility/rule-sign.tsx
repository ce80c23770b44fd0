import type { LucideIcon } from 'lucide-react-native';
import Hash from 'lucide-react-native/icons/hash';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { space, TYPE_SCALE, type TypeVariant } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { SortingRule } from './cards';

export const RULE_ICONS: Record<SortingRule, LucideIcon> = { shape: Shapes, count: Hash, fill: PaintBucket };

export function RuleSign({ rule, variant }: { rule: SortingRule; variant: TypeVariant }): ReactNode {
  const { t } = useTranslation();
  const { sizeScale } = useWindowClass();
  return (
    <View style={[layout.tightRow, styles.sign]}>
      <Icon icon={RULE_ICONS[rule]} color="flexibility" size={TYPE_SCALE[variant].size * sizeScale} />
      <Text testID="rule" variant={variant} color="flexibility" maxScale={1.1} style={layout.shrink}>
        {t(`flexibility.rules.${rule}.order`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { gap: space.sm, alignSelf: 'center' },
});
