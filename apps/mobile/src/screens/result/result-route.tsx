import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/state/hooks';
import type { LastResult } from '@/state/last-result';

import { DeadEnd } from '../problem/not-found';

/** Hands a screen the session that just ended, or says that there is none. */
export function resultRoute(Screen: ComponentType<LastResult>): ComponentType {
  return function ResultRoute(): ReactNode {
    const { t } = useTranslation();
    const result = useAppSelector((state) => state.lastResult);
    if (!result) return <DeadEnd title={t('result.none')} body={t('result.noneBody')} />;
    return <Screen key={result.session.id} {...result} />;
  };
}
