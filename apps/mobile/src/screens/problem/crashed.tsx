import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const goHome = (): void => {
    router.replace('/');
    void retry();
  };
  return (
    <Page footer={<Button label={t('common.goHome')} onPress={goHome} />}>
      <Notice icon={TriangleAlert} title={t('problem.crashed')} body={t('problem.crashedBody')} />
    </Page>
  );
}
