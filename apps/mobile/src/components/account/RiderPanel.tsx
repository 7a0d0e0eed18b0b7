import type { User } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function RiderPanel({ rider }: { rider: User }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel style={styles.panel}>
      <Text variant="heading">{rider.name}</Text>
      <Text color="muted" numberOfLines={1}>
        {rider.email ?? rider.phone}
      </Text>
      <Text variant="caption" color="brand">
        {t('account.profile.since', { date: format.date(rider.createdAt) })}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xs } });
