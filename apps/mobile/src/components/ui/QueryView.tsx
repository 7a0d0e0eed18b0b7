import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GreyedThemeProvider } from '../../contexts/theme/ThemeContext';
import { space } from '../../contexts/theme/tokens';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from './EmptyState';
import { Section } from './Section';
import { Text } from './Text';

interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** For a read that is one part of a screen: its heading, until its data brings its own. */
  part?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, greyed with no connection, or else why there is none. */
export function QueryView<Data>({ query, part, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();

  if (query.data !== undefined) {
    return (
      <GreyedThemeProvider isGreyed={!hasConnection}>{children(query.data)}</GreyedThemeProvider>
    );
  }
  if (part === undefined) return <NoData query={query} />;
  return (
    <Section title={part}>
      {hasConnection ? (
        <NoData query={query} />
      ) : (
        <Text color="muted">{t('common.loadsWhenOnline')}</Text>
      )}
    </Section>
  );
}

function NoData({ query }: { query: Query<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasConnection = useHasConnection();

  if (!hasConnection) {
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
