import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { VehicleDrawing } from '../ui/VehicleDrawing';

export function RentalHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel style={styles.panel}>
      <VehicleDrawing type="motorcycle" width={200} />
      <Text variant="heading" align="center">
        {t('rentals.intro')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { alignItems: 'center' } });
