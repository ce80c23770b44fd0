import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { Flow } from '@/components/flow';
import { IconRow } from '@/components/icon-row';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector, useAppDispatch } from '@/state/hooks';
import { changeSettings } from '@/state/settings';

interface SwitchRowProps {
  setting: 'sound' | 'haptics' | 'relaxed';
  icon: LucideIcon;
  detail?: string;
}

export function SwitchRow({ setting, icon, detail }: SwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.settings[setting]);
  const title = t(`settings.${setting}`);
  const toggleSetting = (): void => void dispatch(changeSettings({ [setting]: !isOn }));
  return (
    <Touchable repeatable accessible={false} role={undefined} tabIndex={-1} onPress={toggleSetting}>
      <IconRow icon={icon} title={title} detail={detail}>
        <Flow direction="ltr" style={styles.switch}>
          {/* The native Switch ignores aria-label. */}
          <Switch accessibilityLabel={title} value={isOn} onValueChange={toggleSetting} />
        </Flow>
      </IconRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Touches go to the row, which has the double-tap guard. Screen readers and keyboards operate the switch.
  switch: { pointerEvents: 'none' },
});
