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
import { TouchSurface } from '@/components/ui/touch-surface';
import { LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { translatorFor } from '@/i18n/translator';
import { LanguageContext } from '@/i18n/use-locale';
import { useAppSelector } from '@/state/hooks';
import { createPaperTheme } from '@/theme/paper-theme';
import { SchemeContext } from '@/theme/scheme';

import { useActiveLanguage } from './use-active-language';
import { applyWindowAppearance } from './window-appearance';

/** Steps aside for the Paywall's outlet, since toasts go to whichever outlet was last active. */
function RootToasts(): ReactNode {
  return usePathname() !== '/paywall' && <ToastOutlet />;
}

function LocalizedProviders({
  language,
  children,
}: {
  language: LanguageCode;
  children: ReactNode;
}): ReactNode {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const translator = useMemo(() => translatorFor(language), [language]);

  useEffect(
    () => applyWindowAppearance({ scheme, followsDevice: appearance === 'system', language }),
    [scheme, appearance, language],
  );
  useEffect(() => hide(), []);

  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <I18nextProvider i18n={translator}>
          <Flow direction={LANGUAGES[language].rightToLeft ? 'rtl' : 'ltr'} style={layout.fill}>
            <TouchSurface>
              <PaperProvider theme={createPaperTheme(scheme)}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                {children}
                <RootToasts />
              </PaperProvider>
            </TouchSurface>
          </Flow>
        </I18nextProvider>
      </LanguageContext>
    </SchemeContext>
  );
}

/** Provides the player's language and theme. Renders nothing until the first font has loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const language = useActiveLanguage();
  return language && <LocalizedProviders language={language}>{children}</LocalizedProviders>;
}
