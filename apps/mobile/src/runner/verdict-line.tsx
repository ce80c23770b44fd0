import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { MARK_LOOKS } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { TOUCH_SIZE } from '@/theme/tokens';

import type { RunState } from './run';

/** The line above a stage: a caption, which gives way to each verdict. */
export function VerdictLine({
  state: { moment, explaining },
  caption,
}: {
  state: RunState;
  caption: string;
}): ReactNode {
  const { t } = useTranslation();
  const verdict =
    moment.phase === 'verdict' && !explaining
      ? {
          ...MARK_LOOKS[moment.correct ? 'right' : 'wrong'],
          text: t(moment.correct ? 'play.right' : moment.answer === null ? 'play.late' : 'play.wrong'),
        }
      : null;
  return (
    <View style={[layout.centered, styles.line]}>
      <Announced message={verdict?.text ?? null} style={layout.tightRow}>
        {verdict && (
          <>
            <Icon icon={verdict.icon} color={verdict.color} />
            <Text testID="verdict" variant="label" color={verdict.color} maxScale={1.4}>
              {verdict.text}
            </Text>
          </>
        )}
      </Announced>
      {!verdict && (
        <Text variant="caption" color="muted" align="center" maxScale={1.1}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: TOUCH_SIZE },
});
