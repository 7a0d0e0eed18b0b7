import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FIELD_RADIUS, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any number. */
  role?: 'radio' | 'checkbox';
  icon?: IconDefinition;
  /** Shares out the spare width of its row. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  icon,
  grow,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const ink = selected ? 'ground' : 'text';
  const look = selected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.muted };

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, look, grow && styles.grow, style]}
    >
      {icon && <Icon icon={icon} color={ink} size={18} />}
      <Text variant="strong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: FIELD_RADIUS,
  },
  grow: { flexGrow: 1 },
});
