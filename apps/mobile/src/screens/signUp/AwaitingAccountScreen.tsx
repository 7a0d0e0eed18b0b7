import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { space } from '../../contexts/theme/tokens';
import { useAuth } from '../../hooks/useAuth';

/** Stands in for the whole app while the rider's account is neither saved here nor loaded. */
export function AwaitingAccountScreen({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  return (
    <SafeAreaView style={styles.screen}>
      <QueryView query={query}>{() => null}</QueryView>
      {query.isError && (
        <Button variant="quiet" label={t('account.signOut.action')} onPress={signOut} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: space.lg } });
