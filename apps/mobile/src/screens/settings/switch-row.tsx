import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { Flow } from '@/components/flow';
import { IconRow } from '@/components/icon-row';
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
  const turn = (on: boolean): void => void dispatch(changeSettings({ [setting]: on }));
  return (
    // The whole row is a target for thumbs. Keyboards and screen readers get the switch itself.
    <Pressable accessible={false} tabIndex={-1} onPress={() => turn(!isOn)}>
      <IconRow icon={icon} title={title} detail={detail}>
        {/* Takes the switch's own click, which would otherwise reach the row and turn it back. */}
        <Pressable accessible={false} tabIndex={-1}>
          <Flow direction="ltr">
            {/* The native Switch ignores aria-label. */}
            <Switch accessibilityLabel={title} value={isOn} onValueChange={turn} />
          </Flow>
        </Pressable>
      </IconRow>
    </Pressable>
  );
}
