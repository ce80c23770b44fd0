import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space, TAB_BAR_HEIGHT } from '@/theme/tokens';

import { renderTabLayout } from './tab-layout';

const TABS = [
  { route: 'index', name: 'home', icon: 'house' },
  { route: 'progress', name: 'progress', icon: 'chart-column' },
  { route: 'achievements', name: 'achievements', icon: 'award' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

// iOS has no accessibility trait for the role `tab`.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect(route: string): void;
}

function TabButton({ tab: { route, name, icon }, isSelected, onSelect }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { tint } = usePalette();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(route)}
      style={(isPressed) => [
        layout.centered,
        styles.tab,
        (isSelected || isPressed) && { backgroundColor: tint },
      ]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="micro" color={color} align="center" maxScale={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.route}
            tab={tab}
            isSelected={state.routes[state.index].name === tab.route}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
      tabBar={(props) => <TabStrip {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    minHeight: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  tab: { flexGrow: 1, minWidth: 64, paddingHorizontal: space.xs, borderRadius: radius.lg },
});
