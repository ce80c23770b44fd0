import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { useTranslation } from '@/i18n/use-translation';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { APPEARANCES, changeSettings } from '@/state/settings';
import { space } from '@/theme/tokens';

import { RadioOption } from './radio-option';

export function AppearanceChoice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector((state) => state.settings.appearance);
  return (
    <View role="radiogroup" aria-label={t('settings.appearance')} style={[layout.wrap, styles.options]}>
      {APPEARANCES.map((appearance) => (
        <RadioOption
          key={appearance}
          label={t(`settings.${appearance}`)}
          isChecked={appearance === selectedAppearance}
          onPress={() => dispatch(changeSettings({ appearance }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
});
