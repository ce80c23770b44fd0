import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';

export function SessionReadError({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" color="bad" align="center">
        {t('trends.failed')}
      </Text>
      <Button compact tone="soft" label={t('common.tryAgain')} onPress={onRetry} />
    </>
  );
}
