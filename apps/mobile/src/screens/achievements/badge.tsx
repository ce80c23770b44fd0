import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emblem, Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Panel } from '@/components/panel';
import { Txt } from '@/components/txt';
import { useCramped } from '@/components/use-cramped';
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
  const cramped = useCramped();
  const { gauge, target } = GOALS[id];
  const earned = 'earnedAt' in status;
  return (
    <Panel testID={`achievement-${id}`} contentStyle={!cramped && layout.row}>
      <Emblem icon={ACHIEVEMENT_ICONS[id]} color={earned ? 'warn' : 'muted'} size={56} />
      <View accessible style={[!cramped && layout.fill, styles.words]}>
        <View>
          <Txt variant="label" color={earned ? 'ink' : 'muted'}>
            {t(`achievements.${id}.name`)}
          </Txt>
          <Txt variant="caption" color="muted">
            {t(`achievements.${id}.condition`)}
          </Txt>
        </View>
        {earned ? (
          <View style={layout.tightRow}>
            <Glyph icon={Check} color="good" size={16} />
            <Txt variant="caption" bold color="good" style={layout.shrink}>
              {t('achievements.earnedOn', { date: date(status.earnedAt, 'full') })}
            </Txt>
          </View>
        ) : (
          <>
            <Meter fraction={Math.min(1, status.headway / target)} />
            <Txt variant="micro" color="muted">
              {t(`achievements.headway.${gauge}`, { current: status.headway, count: target })}
            </Txt>
          </>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
});
