import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useFlowDirection } from '@/components/flow';
import { usePalette } from '@/theme/scheme';

// An edge swipe must not discard a run.
const RUN_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

/** On iOS, only another modal appears above the Paywall's native modal. */
function getLessonOptions(params?: { from?: string }): { presentation: 'fullScreenModal' | 'card' } {
  return { presentation: params?.from === 'paywall' ? 'fullScreenModal' : 'card' };
}

export function StackNavigator(): ReactNode {
  const { page } = usePalette();
  return (
    <LocaleProvider direction={useFlowDirection()}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="play/[id]/[level]" options={RUN_OPTIONS} />
          <Stack.Screen name="practice/[id]" options={RUN_OPTIONS} />
          <Stack.Screen name="endless/[id]" options={RUN_OPTIONS} />
          <Stack.Screen name="how-to-play/[id]" options={({ route }) => getLessonOptions(route.params)} />
          <Stack.Screen name="result" options={{ animation: 'fade' }} />
          <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
        </Stack>
      </ThemeProvider>
    </LocaleProvider>
  );
}
