import type { ReactElement } from 'react';

export function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
