import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GreyedThemeProvider } from '../../contexts/theme/ThemeContext';
import { space } from '../../contexts/theme/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from './EmptyState';

interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, greyed while offline, or else why there is none. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return <GreyedThemeProvider isGreyed={!isOnline}>{children(query.data)}</GreyedThemeProvider>;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={faPlugCircleXmark}
        title={t('common.noConnection')}
        message={t('common.loadsWhenOnline')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={faCircleExclamation}
        title={t('common.couldNotLoad')}
        message={query.error.message}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brand} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});
