import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { layout } from '../layout';
import { useIsNarrow } from '../use-is-narrow';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface RowCardProps {
  /** An icon, emblem or cover. It is omitted when large text needs the width. */
  picture: ReactNode;
  title: string;
  detail?: string;
  onPress?(): void;
  testID?: string;
}

/** A title over its detail, filling the width that a row has left. */
export function RowLabel({ title, detail }: Pick<RowCardProps, 'title' | 'detail'>): ReactNode {
  return (
    <View style={layout.fill}>
      <Text variant="label">{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A card with one row: a picture, a title and, if it is pressable, a chevron. */
export function RowCard({ picture, title, detail, onPress, testID }: RowCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Card testID={testID} accessible onPress={onPress} style={[layout.row, styles.row]}>
      {!isNarrow && picture}
      <RowLabel title={title} detail={detail} />
      {onPress && !isNarrow && <Icon icon="chevron-right" color="muted" size={18} directional />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.md, paddingVertical: space.sm },
});
