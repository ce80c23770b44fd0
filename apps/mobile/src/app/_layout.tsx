import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Crashed } from '@/screens/problem/crashed';

export { StackNavigator as default } from '@/screens/shell/stack-navigator';

export const unstable_settings = { anchor: '(tabs)' };

/** A re-export would evaluate `Crashed`, and with it the SVG library, at launch. */
function LazyCrashed(props: ErrorBoundaryProps): ReactNode {
  return <Crashed {...props} />;
}

export { LazyCrashed as ErrorBoundary };
