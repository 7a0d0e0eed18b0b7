import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import type { Damage } from '../../hooks/useTrips';
import { Chip } from '../ui/Chip';
import { FieldFrame } from '../ui/FieldFrame';

type Part = Damage['part'];

const PARTS: Part[] = ['brakes', 'tyres', 'lights', 'mirrors', 'bodywork', 'helmet', 'other'];

export function DamagePartPicker({
  value,
  onChange,
}: {
  value: Part;
  onChange: (part: Part) => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('receipt.report.partLabel');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.parts}>
        {PARTS.map((part) => (
          <Chip
            key={part}
            label={t(`receipt.report.part.${part}`)}
            selected={part === value}
            onPress={() => onChange(part)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
