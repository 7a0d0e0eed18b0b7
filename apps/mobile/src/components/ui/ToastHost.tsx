import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { space } from '../../contexts/theme/tokens';
import type { ProviderProps } from '../../types/ui';
import { Notice } from './Notice';

const SHOW_MS = 3_500;

/** Toasts come from the top, where they cannot cover a screen's main action. */
export function ToastHost({ children }: ProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      duration={SHOW_MS}
      // On iOS the library keeps clear of the status bar by itself.
      offsetTop={space.sm + (Platform.OS === 'android' ? insets.top : 0)}
      renderToast={({ type, message }) => (
        <View style={styles.toast}>
          <Notice tone={type === 'success' ? 'good' : 'danger'} message={message as string} />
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
