import { use, type ReactNode } from 'react';
// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: importing either loads all of Paper.
import { DefaultTheme, ThemeProvider, type MD3Theme } from 'react-native-paper';

import { withOpacity } from './colors';
import { SchemeContext } from './scheme';
import { PALETTES, type Scheme } from './tokens';

// A dark dialog has the colour of the cards behind it, so its backdrop must be darker than the page.
const BACKDROP_COLORS: Record<Scheme, string> = {
  light: withOpacity(PALETTES.dark.page, 0.6),
  dark: withOpacity('#000000', 0.8),
};

function createPaperTheme(scheme: Scheme): MD3Theme {
  const { page, card, line, ink, muted, brand, onBrand, tint, bad } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: brand,
      onPrimary: onBrand,
      primaryContainer: tint,
      onPrimaryContainer: brand,
      secondary: brand,
      secondaryContainer: tint,
      onSecondaryContainer: brand,
      background: page,
      onBackground: ink,
      surface: card,
      onSurface: ink,
      surfaceVariant: card,
      onSurfaceVariant: muted,
      outline: muted,
      outlineVariant: line,
      error: bad,
      backdrop: BACKDROP_COLORS[scheme],
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

const THEMES = { light: createPaperTheme('light'), dark: createPaperTheme('dark') };

/** Wraps each use of Paper. A provider at the root would load Paper at launch. */
export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider theme={THEMES[use(SchemeContext)]}>{children}</ThemeProvider>;
}
