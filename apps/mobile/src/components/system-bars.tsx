import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { Scheme } from '@/theme/tokens';

/** Matches the status bar and Android's navigation bar to a page in `scheme`. The last one mounted wins. */
export function SystemBars({ scheme }: { scheme: Scheme }): ReactNode {
  const iconStyle = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
