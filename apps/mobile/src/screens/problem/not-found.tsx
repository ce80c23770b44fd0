import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';

export function MissingContent({ title, body }: { title: string; body: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page footer={<Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />}>
      <Notice icon={Compass} title={title} body={body} />
    </Page>
  );
}

export function NotFound(): ReactNode {
  const { t } = useTranslation();
  return <MissingContent title={t('problem.notFound')} body={t('problem.notFoundBody')} />;
}
