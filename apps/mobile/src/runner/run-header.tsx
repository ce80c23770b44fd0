import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { CategoryId } from '@/rules/categories';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { getAnswerStreak, MIN_STREAK_LENGTH } from './answer-streak';
import type { Run } from './run';
import type { RunState } from './run-state';
import { StatusChip } from './status-chip';
import { TimeLimitBar } from './time-limit-bar';
import { useDeferredRunState, useRunState } from './use-run';
import { VERDICT_HEIGHT, VerdictBadge } from './verdict-badge';

/** Two lines of a caption. */
const CAPTION_HEIGHT = 38;

export interface RunHeaderProps {
  categoryId: CategoryId;
  run: Run;
  /** One line, at most 24 pt tall in a short window, such as the trial bar or the lives. */
  progress: ReactNode;
  /** Buttons at the end of the first row. */
  actions?: ReactNode;
  /** Shown while there is no streak and no secured pass. */
  caption: string;
  /** Shown beside the caption at all times. */
  note?: string;
  isPassSecured?(state: RunState): boolean;
}

function Status({ run, caption, note, isPassSecured }: RunHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const isSecured = useDeferredRunState(run, (state) => isPassSecured?.(state) ?? false);
  const streak = useDeferredRunState(run, ({ attempts }) => {
    const length = getAnswerStreak(attempts);
    return length >= MIN_STREAK_LENGTH ? length : null;
  });
  return (
    <>
      {streak !== null && (
        <StatusChip
          testID="answer-streak"
          icon={Flame}
          color="warn"
          label={t('play.streak', { count: streak })}
          text={isShort ? String(streak) : undefined}
        />
      )}
      {isSecured && (
        <StatusChip
          testID="pass-secured"
          icon={ShieldCheck}
          color="good"
          label={t('play.passSecured')}
          text={isShort ? '' : undefined}
        />
      )}
      {streak === null && !isSecured && !isShort && (
        <Text
          variant="caption"
          color="muted"
          align={note ? 'start' : 'center'}
          maxScale={1}
          style={layout.shrink}
        >
          {caption}
        </Text>
      )}
    </>
  );
}

/** The verdict appears over the middle of the time limit bar. */
function TimerRow({ categoryId, run }: RunHeaderProps): ReactNode {
  const { sizeScale } = useWindowClass();
  const stageKey = useRunState(run, (state) => state.stageKey);
  const limitMs = useRunState(run, ({ scene, round }) => (scene === 'trial' ? round.timeLimitMs : null));
  return (
    <View style={[layout.grow, layout.centered, layout.transient, { height: VERDICT_HEIGHT * sizeScale }]}>
      {limitMs !== null && !CHALLENGES[categoryId].blackout && (
        <TimeLimitBar key={stageKey} run={run} limitMs={limitMs} hue={categoryId} />
      )}
      <VerdictBadge run={run} />
    </View>
  );
}

/** Every row has a fixed height, so that the stage never moves when the text changes. */
export function RunHeader(props: RunHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isShort, sizeScale } = useWindowClass();
  const { run, progress, actions, note } = props;
  return (
    <View style={[layout.column, styles.header, isShort && styles.shortHeader]}>
      <View style={[layout.row, styles.mainRow]}>
        <IconButton testID="pause" multiTouch icon={Pause} label={t('play.pause')} onPress={run.pause} />
        <View style={layout.fill}>
          {progress}
          {isShort && (
            <View style={[layout.tightRow, layout.transient, { height: VERDICT_HEIGHT }]}>
              <TimerRow {...props} />
              <Status {...props} />
            </View>
          )}
        </View>
        {actions}
      </View>
      {!isShort && (
        <>
          <View
            style={[
              styles.captionRow,
              layout.transient,
              { height: CAPTION_HEIGHT * sizeScale, justifyContent: note ? 'space-between' : 'center' },
            ]}
          >
            <Status {...props} />
            {note !== undefined && (
              <Text variant="caption" color="muted" align="end" maxScale={1} style={styles.note}>
                {note}
              </Text>
            )}
          </View>
          <TimerRow {...props} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  shortHeader: { paddingBottom: space.xs },
  mainRow: { height: 48 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { maxWidth: '55%' },
});
