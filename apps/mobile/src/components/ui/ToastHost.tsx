import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { PanelThemeProvider } from '../../contexts/theme/ThemeContext';
import { space } from '../../contexts/theme/tokens';
import type { ProviderProps } from '../../types/ui';
import { Notice } from './Notice';
import { HEADER_HEIGHT } from './ScreenHeader';

const SHOW_MS = 3_500;

/** Toasts appear under the header, where they cover neither the way back nor the main action. */
export function ToastHost({ children }: ProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      duration={SHOW_MS}
      // On iOS the library keeps clear of the status bar by itself.
      offsetTop={HEADER_HEIGHT + (Platform.OS === 'android' ? insets.top : 0)}
      renderToast={({ type, message }) => (
        <View style={styles.toast}>
          <PanelThemeProvider>
            <Notice tone={type === 'success' ? 'good' : 'danger'} message={message as string} />
          </PanelThemeProvider>
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: space.lg, paddingBottom: space.sm },
});
