import { palettes, type Palette } from '@scooter/core';
import { createContext, use, useMemo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import type { ProviderProps } from '../../types/ui';

export type ColorName = keyof Palette;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

const light: Theme = { scheme: 'light', colors: palettes.light };
const dark: Theme = { scheme: 'dark', colors: palettes.dark };

export const ThemeContext = createContext(light);

export function ThemeProvider({ children }: ProviderProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? dark : light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** The instrument panel is dark in both themes, so what stands on it takes the dark palette. */
export function PanelThemeProvider({ children }: ProviderProps): ReactElement {
  const { panel, onPanel, glow } = use(ThemeContext).colors;
  const theme = useMemo<Theme>(
    () => ({ ...dark, colors: { ...dark.colors, panel, text: onPanel, brand: glow } }),
    [panel, onPanel, glow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** For what floats over a screen, and would otherwise pass for one of its plates. */
export function InvertedThemeProvider({ children }: ProviderProps): ReactElement {
  const theme = use(ThemeContext).scheme === 'dark' ? light : dark;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Greys saved data by draining its colours. Fading it would cost the text its contrast. */
export function GreyedThemeProvider({
  isGreyed,
  children,
}: ProviderProps & { isGreyed: boolean }): ReactElement {
  const theme = use(ThemeContext);
  const shown = useMemo(() => (isGreyed ? greyed(theme) : theme), [isGreyed, theme]);
  return <ThemeContext value={shown}>{children}</ThemeContext>;
}

function greyed({ scheme, colors }: Theme): Theme {
  const { muted } = colors;
  const onPanel = palettes.dark.muted;
  return {
    scheme,
    colors: {
      ...colors,
      text: muted,
      brand: muted,
      bike: muted,
      good: muted,
      onPanel,
      glow: onPanel,
    },
  };
}
