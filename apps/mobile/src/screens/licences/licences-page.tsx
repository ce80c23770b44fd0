import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { TopBar } from '@/components/top-bar';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';

import { LicenceCard } from './licence-card';
import licences from './licences.json';

export function Licences(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar />
      <Text role="heading" variant="title">
        {t('about.licences')}
      </Text>
      <Text color="muted">{t('about.licencesIntro')}</Text>
      {licences.map((licence, index) => (
        <LicenceCard key={index} {...licence} />
      ))}
    </Page>
  );
}
