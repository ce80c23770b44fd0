import { loadAsync } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { loadLanguagePack } from '@/i18n/language-assets';
import { resolveLanguage, LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { useAppSelector } from '@/state/hooks';
import { TYPEFACES } from '@/theme/fonts';

/** Resolves to `language`, or to English if its pack is unreadable. Without its font, text uses the system's. */
async function loadLanguage(language: LanguageCode): Promise<LanguageCode> {
  const [pack] = await Promise.allSettled([
    loadLanguagePack(language),
    loadAsync(TYPEFACES[LANGUAGES[language].typeface].files),
  ]);
  return pack.status === 'fulfilled' ? language : loadLanguage('en');
}

/** Returns the selected language once it has loaded: the previous one until then, or null at launch. */
export function useActiveLanguage(): LanguageCode | null {
  const setting = useAppSelector((state) => state.settings.language);
  const deviceCodes = useLocales().map(({ languageCode }) => languageCode);
  const selectedLanguage = resolveLanguage(setting, deviceCodes);
  const [activeLanguage, setActiveLanguage] = useState<LanguageCode | null>(null);

  useEffect(() => {
    let isCancelled = false;
    void loadLanguage(selectedLanguage).then((loadedLanguage) => {
      if (!isCancelled) setActiveLanguage(loadedLanguage);
    });
    return () => {
      isCancelled = true;
    };
  }, [selectedLanguage]);

  return activeLanguage;
}
