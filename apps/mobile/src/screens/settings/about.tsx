import Constants from 'expo-constants';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { IconRow, RowGroup } from '@/components/icon-row';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/tokens';

const STATEMENTS = ['privacy', 'notMedical'] as const;

export function About(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View testID="about" style={styles.text}>
        <View style={layout.row}>
          <Image aria-hidden source={require('../../../assets/images/about.png')} style={styles.mark} />
          <View style={layout.fill}>
            <Text role="heading" variant="heading">
              {t('settings.about')}
            </Text>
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
      </View>
      <IconRow
        testID="licences"
        icon={ScrollText}
        title={t('about.licences')}
        onPress={() => router.navigate('/licences')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  mark: { width: 56, height: 56 },
});
