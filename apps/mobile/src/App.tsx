import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SandboxHost } from './components/sandbox/SandboxHost';
import { CrashBoundary } from './components/ui/CrashBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { ApiProvider } from './contexts/api/ApiContext';
import { CityProvider } from './contexts/city/CityContext';
import { LostConnectionProvider } from './contexts/connection/LostConnectionContext';
import { LanguageProvider } from './contexts/language/LanguageContext';
import { FinishProvider } from './contexts/outbox/FinishContext';
import { PhotoQueueProvider } from './contexts/outbox/PhotoQueueContext';
import { PositionProvider } from './contexts/position/PositionContext';
import { QueryProvider } from './contexts/query/QueryProvider';
import { SessionProvider } from './contexts/session/SessionContext';
import { ThemeProvider } from './contexts/theme/ThemeContext';
import { fontFiles } from './contexts/theme/tokens';
import { Navigator } from './screens/navigator/Navigator';

/** Outermost first. What stands after QueryProvider starts afresh with each sign-in. */
const PROVIDERS = [
  GestureHandlerRootView,
  SafeAreaProvider,
  KeyboardProvider,
  ThemeProvider,
  LanguageProvider,
  ToastHost,
  CityProvider,
  SessionProvider,
  ApiProvider,
  PositionProvider,
  PhotoQueueProvider,
  CrashBoundary,
  QueryProvider,
  LostConnectionProvider,
  FinishProvider,
  SandboxHost,
];

export function App(): ReactNode {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return PROVIDERS.reduceRight<ReactNode>(
    (inner, Provider) => <Provider>{inner}</Provider>,
    <Navigator />,
  );
}
