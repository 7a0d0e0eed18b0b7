import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_RADIUS, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const look = checked
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.muted };

  return (
    <FieldFrame error={error}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.box, look]}>
          {checked && <Icon icon={faCheck} color="onBrand" size={18} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: FIELD_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
