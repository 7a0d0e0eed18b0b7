import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { BarGauge } from '../ui/BarGauge';
import { Text } from '../ui/Text';

const STEPS = ['contact', 'code', 'details', 'licence'] as const;

export function StepMeter({ at }: { at: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  const step = STEPS.indexOf(at) + 1;
  return (
    <View style={styles.meter}>
      <BarGauge fraction={step / STEPS.length} bars={STEPS.length} height={18} />
      <Text variant="label" color="muted">
        {t('signUp.step', { step, total: STEPS.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
