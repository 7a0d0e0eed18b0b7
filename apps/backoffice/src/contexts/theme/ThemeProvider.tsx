import '@fontsource/saira/400.css';
import '@fontsource/saira/600.css';
import '@fontsource/saira/700.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './global.css';
import { MantineProvider } from '@mantine/core';
import { useColorScheme } from '@mantine/hooks';
import { Notifications } from '@mantine/notifications';
import { palettes } from '@scooter/core';
import type { ReactNode } from 'react';
import { createOfficeTheme, cssVariablesResolver } from './theme';

const themes = { light: createOfficeTheme(palettes.light), dark: createOfficeTheme(palettes.dark) };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme(undefined, { getInitialValueInEffect: false });
  return (
    <MantineProvider
      theme={themes[scheme]}
      forceColorScheme={scheme}
      cssVariablesResolver={cssVariablesResolver}
    >
      <Notifications position="top-center" containerWidth={360} autoClose={3000} />
      {children}
    </MantineProvider>
  );
}
