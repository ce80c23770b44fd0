import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useFlowDirection } from '@/components/flow';
import { usePalette } from '@/theme/scheme';

import { useStoreNews } from './use-store-news';

// A swipe from the edge must not throw a run away.
const IN_PLAY = { gestureEnabled: false, animation: 'fade' } as const;

export function StackNavigator(): ReactNode {
  const { page } = usePalette();
  useStoreNews();
  return (
    <LocaleProvider direction={useFlowDirection()}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="play/[id]/[level]" options={IN_PLAY} />
          <Stack.Screen name="practice/[id]" options={IN_PLAY} />
          <Stack.Screen name="result" options={{ animation: 'fade' }} />
          <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
        </Stack>
      </ThemeProvider>
    </LocaleProvider>
  );
}
