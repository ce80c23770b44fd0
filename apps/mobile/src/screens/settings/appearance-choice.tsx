import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { IconRow } from '@/components/icon-row';
import { useAppSelector, useAppDispatch } from '@/state/hooks';
import { APPEARANCES, changeSettings } from '@/state/settings';
import { usePalette } from '@/theme/scheme';
import { space } from '@/theme/tokens';

import { RadioOption } from './radio-option';

export function AppearanceChoice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const chosen = useAppSelector((state) => state.settings.appearance);
  return (
    <>
      <IconRow icon={SunMoon} title={t('settings.appearance')} />
      <View role="radiogroup" aria-label={t('settings.appearance')} style={[layout.wrap, styles.options]}>
        {APPEARANCES.map((appearance) => (
          <RadioOption
            key={appearance}
            label={t(`settings.${appearance}`)}
            checked={appearance === chosen}
            onPress={() => dispatch(changeSettings({ appearance }))}
            style={[styles.option, layout.centered, { backgroundColor: palette.page }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, paddingHorizontal: space.xs },
  options: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
