import { DefaultTheme, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useTheme } from './useTheme';

/** Paints what lies behind the screens, which shows during a transition. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  useEffect(() => void setBackgroundColorAsync(colors.ground), [colors]);

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.ground, card: colors.ground },
    }),
    [scheme, colors],
  );
}
