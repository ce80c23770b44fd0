import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { IconRow, RowGroup } from '@/components/icon-row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { CATEGORY_IDS } from '@/rules/categories';
import { bestIn } from '@/rules/levels';
import { useAppSelector } from '@/state/hooks';

export function Bests(): ReactNode {
  const { t } = useTranslation();
  const { percent } = useLocale();
  const levels = useAppSelector((state) => state.records.levels);
  return (
    <RowGroup title={t('progress.bests')}>
      {CATEGORY_IDS.map((categoryId) => {
        const best = bestIn(levels, categoryId);
        return (
          <IconRow
            key={categoryId}
            testID={`best-${categoryId}`}
            icon={CATEGORY_ICONS[categoryId]}
            color={categoryId}
            onPress={() => router.navigate(`/trend/${categoryId}`)}
            title={t(`categories.${categoryId}.name`)}
            detail={
              best
                ? `${t('common.level', { level: best.level })} · ${t('common.points', { count: best.bestPoints })}`
                : t('progress.notPlayed')
            }
          >
            {best && (
              <Text variant="label" maxScale={1.3}>
                {percent(best.bestAccuracy)}
              </Text>
            )}
          </IconRow>
        );
      })}
    </RowGroup>
  );
}
