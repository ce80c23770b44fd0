import Constants from 'expo-constants';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';

import { SettingsRow } from './settings-row';
import { SupportRow } from './support-row';

const STATEMENTS = ['privacy', 'notMedical'] as const;

export function About(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card testID="about">
        <View style={layout.row}>
          <Image aria-hidden source={require('../../../assets/images/about.png')} style={styles.logo} />
          <View style={layout.fill}>
            <Text variant="heading">Eightwits</Text>
            <Text variant="caption" color="muted">
              {t('about.version', { version: Constants.expoConfig?.version })}
            </Text>
          </View>
        </View>
        <Text>{t('about.summary')}</Text>
        {STATEMENTS.map((statement) => (
          <View key={statement}>
            <Text variant="label">{t(`about.${statement}`)}</Text>
            <Text variant="caption" color="muted">
              {t(`about.${statement}Body`)}
            </Text>
          </View>
        ))}
      </Card>
      <SettingsRow
        testID="privacy"
        icon={ShieldCheck}
        color="good"
        title={t('privacy.title')}
        onPress={() => router.navigate('/privacy')}
      />
      <SettingsRow
        testID="licences"
        icon={ScrollText}
        color="patterns"
        title={t('about.licences')}
        onPress={() => router.navigate('/licences')}
      />
      <SupportRow />
    </>
  );
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 56 },
});
