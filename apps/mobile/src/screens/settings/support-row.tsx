import Constants from 'expo-constants';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { displayToast } from '@/components/toasts';
import { useTranslation } from '@/i18n/use-translation';

import { SettingsRow } from './settings-row';

/** Renders nothing unless the app config sets `extra.supportEmail`. */
export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const address: string | undefined = Constants.expoConfig?.extra?.supportEmail;
  if (!address) return null;

  function openMailApp(): void {
    Linking.openURL(`mailto:${address}`).catch(() => displayToast('error', t('about.noMailApp')));
  }

  return (
    <SettingsRow
      testID="support"
      icon={Mail}
      title={t('about.support')}
      detail={address}
      onPress={openMailApp}
    />
  );
}
