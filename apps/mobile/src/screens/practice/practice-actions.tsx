import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Icon } from '@/components/ui/icon';
import { getLipStyle } from '@/components/ui/lip';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n/use-translation';
import type { Run } from '@/runner/run';
import { useDeferredRunState } from '@/runner/use-run';
import { usePalette } from '@/theme/scheme';
import { radius, space, TOUCH_SIZE, type ColorName } from '@/theme/tokens';

interface ActionButtonProps extends Pick<TouchableProps, 'testID' | 'disabled' | 'onPress'> {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

function ActionButton({ icon, color, label, ...props }: ActionButtonProps): ReactNode {
  const palette = usePalette();
  const contentColor = props.disabled ? 'muted' : color;
  return (
    <Touchable
      {...props}
      multiTouch
      style={(isPressed) => [
        layout.centered,
        styles.button,
        { backgroundColor: props.disabled ? palette.line : palette.card },
        getLipStyle(palette.cardLip, isPressed || props.disabled === true, 3),
      ]}
    >
      <Icon icon={icon} color={contentColor} size={18} />
      <Text variant="micro" bold color={contentColor} maxScale={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function HintButton({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const canShowHint = useDeferredRunState(run, run.canShowHint);
  return (
    <ActionButton
      testID="hint"
      icon={Lightbulb}
      color="warn"
      label={t('practice.hint')}
      disabled={!canShowHint}
      onPress={run.showHint}
    />
  );
}

export function PracticeActions({ run, hasHints }: { run: Run; hasHints: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {hasHints && <HintButton run={run} />}
      <ActionButton
        testID="finish"
        icon={Flag}
        color="ink"
        label={t('practice.finish')}
        onPress={run.finish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  button: {
    minWidth: TOUCH_SIZE + space.xs,
    height: TOUCH_SIZE,
    paddingHorizontal: 6,
    borderRadius: radius.sm,
  },
});
