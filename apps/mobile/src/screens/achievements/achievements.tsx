import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page } from '@/components/page';
import { Text } from '@/components/ui/text';
import { ACHIEVEMENT_IDS, headwayOn } from '@/rules/achievements';
import { useAppSelector } from '@/state/hooks';

import { useToday } from '../use-today';
import { Badge } from './badge';

export function Achievements(): ReactNode {
  const { t } = useTranslation();
  const records = useAppSelector((state) => state.records);
  const today = useToday();
  return (
    <Page inTabs>
      <View>
        <Text role="heading" variant="title">
          {t('tabs.achievements')}
        </Text>
        <Text variant="caption" color="muted">
          {t('achievements.earnedOf', {
            earned: Object.keys(records.achievements).length,
            total: ACHIEVEMENT_IDS.length,
          })}
        </Text>
      </View>
      {ACHIEVEMENT_IDS.map((id) => {
        const earnedAt = records.achievements[id];
        return (
          <Badge
            key={id}
            id={id}
            status={earnedAt ? { earnedAt } : { headway: headwayOn(id, { ...records, today }) }}
          />
        );
      })}
    </Page>
  );
}
