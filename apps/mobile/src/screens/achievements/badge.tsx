import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useLocale } from '@/i18n/use-locale';
import { GOALS, type AchievementId } from '@/rules/achievements';
import { space } from '@/theme/tokens';

import { ACHIEVEMENT_ICONS } from './icons';

interface BadgeProps {
  id: AchievementId;
  status: { earnedAt: string } | { headway: number };
}

export function Badge({ id, status }: BadgeProps): ReactNode {
  const { t } = useTranslation();
  const { date } = useLocale();
  const isNarrow = useIsNarrow();
  const { gauge, target } = GOALS[id];
  const earned = 'earnedAt' in status;
  return (
    <Card testID={`achievement-${id}`} style={!isNarrow && layout.row}>
      <IconTile icon={ACHIEVEMENT_ICONS[id]} color={earned ? 'warn' : 'muted'} size={56} />
      <View accessible style={[!isNarrow && layout.fill, styles.words]}>
        <View>
          <Text variant="label" color={earned ? 'ink' : 'muted'}>
            {t(`achievements.${id}.name`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`achievements.${id}.condition`)}
          </Text>
        </View>
        {earned ? (
          <View style={layout.tightRow}>
            <Icon icon={Check} color="good" size={16} />
            <Text variant="caption" bold color="good" style={layout.shrink}>
              {t('achievements.earnedOn', { date: date(status.earnedAt, 'full') })}
            </Text>
          </View>
        ) : (
          <>
            <ProgressBar fraction={Math.min(1, status.headway / target)} />
            <Text variant="micro" color="muted">
              {t(`achievements.headway.${gauge}`, { current: status.headway, count: target })}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
});
