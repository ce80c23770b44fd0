export { Crashed as ErrorBoundary } from '@/screens/problem/crashed';
export { StackNavigator as default } from '@/screens/shell/stack-navigator';

export const unstable_settings = { anchor: '(tabs)' };
