import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { usePathname } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { ToastOutlet } from '@/components/toasts';
import { languageFor, LANGUAGES } from '@/i18n/languages';
import { translatorFor } from '@/i18n/translator';
import { LanguageContext } from '@/i18n/use-locale';
import { usePlayer } from '@/state/hooks';
import { BUNDLED_FONTS } from '@/theme/fonts';
import { paperThemeFor } from '@/theme/paper-theme';
import { SchemeContext } from '@/theme/scheme';

import { dressWindow } from './dress-window';

/** Steps aside for the Paywall's outlet, since toasts go to whichever outlet was last active. */
function RootToasts(): ReactNode {
  return usePathname() !== '/paywall' && <ToastOutlet />;
}

/** Applies the player's language and appearance to everything inside it. */
export function Surroundings({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePlayer((state) => state.settings.appearance);
  const chosenLanguage = usePlayer((state) => state.settings.language);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const language = languageFor(
    chosenLanguage,
    useLocales().map(({ languageCode }) => languageCode),
  );
  const translator = useMemo(() => translatorFor(language), [language]);
  const [fontsLoaded, fontError] = useFonts(BUNDLED_FONTS);
  const ready = fontsLoaded || fontError !== null;

  useEffect(
    () => dressWindow({ scheme, followsDevice: appearance === 'system', language }),
    [scheme, appearance, language],
  );
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <I18nextProvider i18n={translator}>
          <Flow direction={LANGUAGES[language].rightToLeft ? 'rtl' : 'ltr'} style={layout.fill}>
            <PaperProvider theme={paperThemeFor(scheme)}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              {children}
              <RootToasts />
            </PaperProvider>
          </Flow>
        </I18nextProvider>
      </LanguageContext>
    </SchemeContext>
  );
}
