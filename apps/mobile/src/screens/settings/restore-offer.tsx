import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { freeMaxLevel } from '@/rules/categories';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';

import { RestoreButton } from '../paywall/restore-button';

/** Shows while a free player has sessions of premium levels, as after an import on a new device. */
export function RestoreOffer(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const playedLevels = Object.values(useAppSelector(selectLevels));
  if (isPremium || playedLevels.every(({ categoryId, level }) => level <= freeMaxLevel(categoryId)))
    return null;
  return (
    <Card>
      <View>
        <Text variant="label">{t('paywall.restoreOffer')}</Text>
        <Text variant="caption" color="muted">
          {t('paywall.restoreOfferBody')}
        </Text>
      </View>
      <RestoreButton testID="restore-imported" tone="primary" />
    </Card>
  );
}
