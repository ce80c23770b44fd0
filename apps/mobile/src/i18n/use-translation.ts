import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

/** The result of `createTranslator`. A change of language replaces it, so consumers need no subscription. */
export const TranslatorContext = createContext<{ t: TFunction } | null>(null);

export function useTranslation(): { t: TFunction } {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error('useTranslation requires a TranslatorContext provider');
  return translator;
}
