import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { IconTile, type IconSource } from '@/components/ui/icon';
import { RowLabel } from '@/components/ui/row-card';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { useAppSelector, useAppDispatch } from '@/state/hooks';
import { changeSettings } from '@/state/settings';
import { PaperTheme } from '@/theme/paper-theme';
import { space, type ColorName } from '@/theme/tokens';

interface SwitchRowProps {
  setting: 'sound' | 'haptics' | 'relaxed';
  icon: IconSource;
  color: ColorName;
  detail?: string;
}

export function SwitchRow({ setting, icon, color, detail }: SwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const isOn = useAppSelector((state) => state.settings[setting]);
  const title = t(`settings.${setting}`);
  const toggleSetting = (): void => void dispatch(changeSettings({ [setting]: !isOn }));
  return (
    <Card
      style={[layout.row, styles.row]}
      accessible={false}
      role={undefined}
      tabIndex={-1}
      onPress={toggleSetting}
    >
      {!isNarrow && <IconTile icon={icon} color={color} />}
      <RowLabel title={title} detail={detail} />
      <Flow direction="ltr" style={styles.switch}>
        <PaperTheme>
          {/* The native Switch ignores aria-label. */}
          <Switch accessibilityLabel={title} value={isOn} onValueChange={toggleSetting} />
        </PaperTheme>
      </Flow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.md, paddingVertical: space.sm },
  // Touches go to the row, which has the double-tap guard. Screen readers and keyboards operate the switch.
  switch: { pointerEvents: 'none' },
});
