import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';

/** Hides an inactive tab, because in a browser a covered view still receives keyboard focus. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  // A deep link puts Home under its screen, where it need not mount until the player goes back.
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused && <View style={isFocused ? layout.fill : layout.hidden}>{children}</View>;
}

export function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <TabScene>{children}</TabScene>;
}
