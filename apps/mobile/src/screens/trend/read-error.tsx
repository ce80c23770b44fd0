import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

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
