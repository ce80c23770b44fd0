import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/page';
import { leaveScreen, TopBar } from '@/components/top-bar';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { useColumnCount } from '@/components/use-column-count';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { useTranslation } from '@/i18n/use-translation';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { changeSettings } from '@/state/settings';
import { space } from '@/theme/tokens';

import { RadioOption } from './radio-option';

/** Puts the language in `setting` first, so that it is in view in any window. */
function sortLanguages(setting: string): LanguageCode[] {
  return [
    ...LANGUAGE_CODES.filter((code) => code === setting),
    ...LANGUAGE_CODES.filter((code) => code !== setting),
  ];
}

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setting = useAppSelector((state) => state.settings.language);
  const [languageCodes] = useState(() => sortLanguages(setting));
  const columnCount = useColumnCount([2]);

  function renderOption(language: LanguageCode | 'system'): ReactNode {
    const isSystem = language === 'system';
    return (
      <RadioOption
        key={language}
        label={isSystem ? t('settings.system') : LANGUAGES[language].name}
        labelStyle={!isSystem && LANGUAGES[language].typeface !== 'nunito' && styles.systemFont}
        isChecked={language === setting}
        onPress={() => {
          dispatch(changeSettings({ language }));
          leaveScreen();
        }}
      />
    );
  }

  return (
    <Page>
      <TopBar />
      <Text role="heading" variant="title">
        {t('settings.language')}
      </Text>
      <View role="radiogroup" aria-label={t('settings.language')} style={styles.list}>
        <Grid columnCount={columnCount}>{[renderOption('system'), ...languageCodes.map(renderOption)]}</Grid>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  // For the scripts that the active language's font may lack.
  systemFont: { fontFamily: 'System', fontWeight: '700' },
});
