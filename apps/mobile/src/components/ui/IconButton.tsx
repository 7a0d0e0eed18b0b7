import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { cuts, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { PlateFace } from './PlateFace';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  /** On a plate of its own, for use over the map. */
  floating?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  floating,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      {floating && <PlateFace fill={colors.surface} outline={colors.line} cut={cuts.small} />}
      <Icon icon={icon} color={disabled ? 'muted' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
