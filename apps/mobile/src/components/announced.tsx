import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

/** Screen readers say `message` whenever it changes. In a browser, the role makes them read the children. */
export function Announced({
  message,
  role = 'status',
  ...props
}: ViewProps & { message: string | null }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role={role} {...props} />;
}
