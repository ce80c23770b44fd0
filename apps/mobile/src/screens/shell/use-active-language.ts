import { loadAsync } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { resolveLanguage, LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { useAppSelector } from '@/state/hooks';
import { TYPEFACES } from '@/theme/fonts';

/** Returns the selected language once its font has loaded: the previous one until then, or null at launch. */
export function useActiveLanguage(): LanguageCode | null {
  const setting = useAppSelector((state) => state.settings.language);
  const deviceCodes = useLocales().map(({ languageCode }) => languageCode);
  const selectedLanguage = resolveLanguage(setting, deviceCodes);
  const [activeLanguage, setActiveLanguage] = useState<LanguageCode | null>(null);

  useEffect(() => {
    let isCancelled = false;
    function activateLanguage(): void {
      if (!isCancelled) setActiveLanguage(selectedLanguage);
    }
    // If loading fails, text renders in the system font.
    loadAsync(TYPEFACES[LANGUAGES[selectedLanguage].typeface].files).then(activateLanguage, activateLanguage);
    return () => {
      isCancelled = true;
    };
  }, [selectedLanguage]);

  return activeLanguage;
}
