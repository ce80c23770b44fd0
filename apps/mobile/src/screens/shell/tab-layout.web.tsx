import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';

/** Hides an inactive tab, because in a browser a covered view still receives keyboard focus. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={isFocused ? layout.fill : layout.hidden}>{children}</View>;
}

export function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <TabScene>{children}</TabScene>;
}
