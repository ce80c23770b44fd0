import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/use-translation';

import { MissingContent } from '../problem/not-found';

/** Shown when a link opens Result or Review before any session has ended. */
export function NoResult(): ReactNode {
  const { t } = useTranslation();
  return <MissingContent title={t('result.none')} body={t('result.noneBody')} />;
}
