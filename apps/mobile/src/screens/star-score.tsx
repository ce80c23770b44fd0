import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { StarRow } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { countStars } from '@/rules/stars';

/** An accuracy under the stars that it earns, or beside them if `isInline`. */
export function StarScore({ accuracy, isInline }: { accuracy: number; isInline?: boolean }): ReactNode {
  const { percent } = useLocale();
  return (
    <View style={isInline ? layout.row : styles.score}>
      <StarRow count={countStars(accuracy)} />
      <Text variant="caption" bold maxScale={1.5}>
        {percent(accuracy)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end', gap: 2 },
});
