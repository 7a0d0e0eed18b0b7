import type { ReactNode } from 'react';
import { SessionProvider } from './contexts/SessionContext';
import { ThemeProvider } from './contexts/theme/ThemeProvider';
import { Navigator } from './screens/navigator/Navigator';

export function App(): ReactNode {
  return (
    <ThemeProvider>
      <SessionProvider>
        <Navigator />
      </SessionProvider>
    </ThemeProvider>
  );
}
