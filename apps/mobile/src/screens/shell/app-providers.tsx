import { useLocales } from 'expo-localization';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Deferred } from '@/components/deferred';
import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { SystemBars } from '@/components/system-bars';
import { ToastOutlet } from '@/components/toasts';
import { PortalHost } from '@/components/ui/portal';
import { TouchSurface } from '@/components/ui/touch-surface';
import { getFormatLocale, LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { createTranslator } from '@/i18n/translator';
import { FormatLocaleContext, LanguageContext } from '@/i18n/use-locale';
import { TranslatorContext } from '@/i18n/use-translation';
import { useAppSelector } from '@/state/hooks';
import { SchemeContext } from '@/theme/scheme';

import { EntitlementSync } from './entitlement-sync';
import { PurchaseNotice } from './purchase-notice';
import { StorageNotices } from './storage-watch';
import { useActiveLanguage } from './use-active-language';
import { applyWindowAppearance } from './window-appearance';

/** Unmounts while the Paywall has its own outlet, since a toast goes to the outlet that mounted last. */
function RootToasts(): ReactNode {
  // On iOS, an example opened from the Paywall is a native modal too, and would cover the thank-you.
  const isAbovePaywall = useGlobalSearchParams().from === 'paywall';
  if (usePathname() === '/paywall') return null;
  return (
    <>
      <ToastOutlet />
      {!isAbovePaywall && <PurchaseNotice />}
    </>
  );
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
  const formatLocale = getFormatLocale(language, useLocales());
  const translator = useMemo(() => createTranslator(language, formatLocale), [language, formatLocale]);

  useEffect(
    () => applyWindowAppearance({ scheme, followsDevice: appearance === 'system', language }),
    [scheme, appearance, language],
  );
  useEffect(() => hide(), []);

  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <FormatLocaleContext value={formatLocale}>
          <TranslatorContext value={translator}>
            <Flow direction={LANGUAGES[language].rightToLeft ? 'rtl' : 'ltr'} style={layout.fill}>
              <TouchSurface>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <PortalHost>
                    <SystemBars scheme={scheme} />
                    {children}
                    <Deferred>
                      <RootToasts />
                      <StorageNotices />
                      <EntitlementSync />
                    </Deferred>
                  </PortalHost>
                </SafeAreaProvider>
              </TouchSurface>
            </Flow>
          </TranslatorContext>
        </FormatLocaleContext>
      </LanguageContext>
    </SchemeContext>
  );
}

/** Provides the player's language and theme. Renders nothing until the first font has loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const language = useActiveLanguage();
  return language && <LocalizedProviders language={language}>{children}</LocalizedProviders>;
}
