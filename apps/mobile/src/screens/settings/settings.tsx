import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/deferred';
import { Page } from '@/components/page';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { useAppSelector } from '@/state/hooks';
import { space } from '@/theme/tokens';

import { RestoreButton } from '../paywall/restore-button';
import { About } from './about';
import { AppearanceChoice } from './appearance-choice';
import { BackupRows } from './backup-rows';
import { PremiumCard } from './premium-card';
import { ResetRow } from './reset-row';
import { SettingsRow } from './settings-row';
import { SwitchRow } from './switch-row';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  const { language, name } = useLocale();
  const isChosen = useAppSelector((state) => state.settings.language === language);
  return (
    <Page inTabs>
      <Text role="heading" variant="title">
        {t('tabs.settings')}
      </Text>
      <View style={styles.section}>
        <PremiumCard />
        <RestoreButton testID="restore" />
      </View>
      <SettingsRow
        testID="language"
        icon="globe"
        title={t('settings.language')}
        detail={isChosen ? name : t('settings.system')}
        onPress={() => router.navigate('/language')}
      />
      <Section title={t('settings.appearance')}>
        <AppearanceChoice />
      </Section>
      <Section title={t('settings.sections.play')}>
        <SwitchRow setting="sound" icon="volume-2" color="attention" />
        <SwitchRow setting="haptics" icon="vibrate" color="flexibility" />
        <SwitchRow setting="relaxed" icon="snail" color="logic" detail={t('settings.relaxedDetail')} />
      </Section>
      <Deferred minOffset={600}>
        <Section title={t('settings.sections.progress')}>
          <BackupRows />
          <ResetRow />
        </Section>
      </Deferred>
      <Deferred minOffset={820}>
        <Section title={t('settings.about')}>
          <About />
        </Section>
      </Deferred>
    </Page>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
