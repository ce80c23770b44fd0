import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/page';
import { TopBar } from '@/components/top-bar';
import { Txt } from '@/components/txt';

import { LicenceCard } from './licence-card';
import licences from './licences.json';

export function Licences(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar />
      <Txt role="heading" variant="title">
        {t('about.licences')}
      </Txt>
      <Txt color="muted">{t('about.licencesIntro')}</Txt>
      {licences.map((licence, place) => (
        <LicenceCard key={place} {...licence} />
      ))}
    </Page>
  );
}
