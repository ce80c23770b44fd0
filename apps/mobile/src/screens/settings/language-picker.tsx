import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/page';
import { Card } from '@/components/ui/card';
import { leaveScreen, TopBar } from '@/components/top-bar';
import { Text } from '@/components/ui/text';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { useAppSelector, useAppDispatch } from '@/state/hooks';
import { changeSettings } from '@/state/settings';
import { space } from '@/theme/tokens';

import { RadioOption } from './radio-option';

function LanguageOption({ language, label }: { language: string; label: string }): ReactNode {
  const dispatch = useAppDispatch();
  const checked = useAppSelector((state) => state.settings.language === language);
  const choose = (): void => {
    dispatch(changeSettings({ language }));
    leaveScreen();
  };
  return <RadioOption label={label} checked={checked} onPress={choose} style={styles.option} />;
}

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar />
      <Text role="heading" variant="title">
        {t('settings.language')}
      </Text>
      <Card style={styles.list}>
        <View role="radiogroup" aria-label={t('settings.language')}>
          <LanguageOption language="system" label={t('settings.system')} />
          {LANGUAGE_CODES.map((code) => (
            <LanguageOption key={code} language={code} label={LANGUAGES[code].name} />
          ))}
        </View>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.sm },
  option: { minHeight: 48, justifyContent: 'space-between' },
});
