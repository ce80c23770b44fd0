import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';

import { useRestore } from './use-restore';

export function RestoreButton(props: Omit<ComponentProps<typeof Button>, 'label' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { isRestoring, restorePurchase } = useRestore();
  return (
    <Button
      compact
      tone="soft"
      {...props}
      label={t('paywall.restore')}
      busy={isRestoring}
      onPress={restorePurchase}
    />
  );
}
