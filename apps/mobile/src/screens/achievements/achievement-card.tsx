import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { AchievementEmblem } from '@/components/ui/emblem';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { GOALS, type AchievementId } from '@/rules/achievements';
import type { DayKey } from '@/rules/dates';
import { space } from '@/theme/tokens';

interface AchievementCardProps {
  id: AchievementId;
  earnedOn: DayKey | undefined;
  /** The current value of the achievement's metric. */
  current: number;
}

export function AchievementCard({ id, earnedOn, current }: AchievementCardProps): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const { metric, target } = GOALS[id];
  return (
    <Card testID={`achievement-${id}`} accessible style={styles.card}>
      <View style={styles.emblem}>
        <AchievementEmblem achievementId={id} isEarned={earnedOn !== undefined} size={76} />
      </View>
      <Text variant="label" align="center">
        {t(`achievements.${id}.name`)}
      </Text>
      <Text variant="caption" color="muted" align="center" style={styles.condition}>
        {t(`achievements.${id}.condition`)}
      </Text>
      {earnedOn ? (
        <Text variant="caption" bold color="good" align="center">
          {t('achievements.earnedOn', { date: date(earnedOn, 'full') })}
        </Text>
      ) : (
        <>
          <ProgressBar fraction={Math.min(1, current / target)} />
          <Text variant="micro" color="muted" align="center" style={styles.count}>
            {t(`achievements.progress.${metric}`, { current, count: target })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: space.md, paddingHorizontal: 10 },
  emblem: { alignSelf: 'center', marginBottom: space.xs },
  condition: { flexGrow: 1, marginBottom: space.sm },
  count: { marginTop: space.xs },
});
