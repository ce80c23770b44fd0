import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconRow } from '@/components/icon-row';
import { useAppSelector } from '@/state/hooks';
import { usePalette } from '@/theme/scheme';

import { useRestore } from '../paywall/use-restore';

export function PurchaseRows(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const premium = useAppSelector((state) => state.entitlement.premium);
  const { restoring, restore } = useRestore();
  return (
    <>
      {premium ? (
        <IconRow icon={Crown} title={t('paywall.owned')} detail={t('paywall.ownedBody')}>
          <Icon icon={CircleCheck} color="good" />
        </IconRow>
      ) : (
        <IconRow
          testID="premium"
          icon={Crown}
          title={t('common.premium')}
          detail={t('paywall.title')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <IconRow
        testID="restore"
        icon={RotateCcw}
        title={t('paywall.restore')}
        disabled={restoring}
        onPress={restore}
      >
        {restoring && <ActivityIndicator aria-hidden color={palette.brand} />}
      </IconRow>
    </>
  );
}
