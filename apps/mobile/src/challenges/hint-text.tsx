import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/announced';
import { Callout } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/tokens';

/** A Practice hint on a stage. Screen readers announce it when it changes. */
export function HintText({ text }: { text: string }): ReactNode {
  return (
    <Announced message={text}>
      <Callout style={styles.hint}>
        <Text testID="hint-text" variant="caption" maxScale={1.3}>
          {text}
        </Text>
      </Callout>
    </Announced>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
