import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { eraseAccountCache } from '../../contexts/query/accountCache';
import { useTheme } from '../../hooks/useTheme';
import type { ProviderProps } from '../../types/ui';
import { EmptyState } from './EmptyState';

/** A fault in one screen must not strand a rider, whose meter may be running, on a blank one. */
export function CrashBoundary({ children }: ProviderProps): ReactElement {
  return (
    // Saved data may be the cause, so the next try starts without it.
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => void eraseAccountCache()}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.ground }]}>
      <EmptyState
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
