import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Panel } from '@/components/panel';
import { Txt } from '@/components/txt';
import { useCramped } from '@/components/use-cramped';
import { useLocale } from '@/i18n/use-locale';
import { usePlayer } from '@/state/hooks';
import { selectRank } from '@/state/stats';

import { useToday } from '../use-today';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const today = useToday();
  const points = usePlayer((state) => state.records.dailyPoints[today] ?? 0);
  const { id, next, fraction } = usePlayer(selectRank);
  const cramped = useCramped();
  const rankSide = cramped ? 'start' : 'end';
  return (
    <Panel>
      <View style={!cramped && layout.row}>
        <View accessible style={layout.grow}>
          <Txt variant="caption" color="muted">
            {t('home.todaysPoints')}
          </Txt>
          <Txt testID="points-today" variant="title">
            {number(points)}
          </Txt>
        </View>
        <View accessible style={layout.shrink}>
          <Txt variant="label" align={rankSide}>
            {t(`ranks.${id}`)}
          </Txt>
          <Txt variant="caption" color="muted" align={rankSide}>
            {next
              ? t('home.toNextRank', { points: next.pointsToGo, rank: t(`ranks.${next.id}`) })
              : t('home.topRank')}
          </Txt>
        </View>
      </View>
      <Meter fraction={fraction} />
    </Panel>
  );
}
