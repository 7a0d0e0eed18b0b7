import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DIMMED_OPACITY } from '../../contexts/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // In a browser only buttons answer the space bar by themselves.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  const keyboard = Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : {};

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && { opacity: DIMMED_OPACITY }]}
      {...keyboard}
      {...props}
    />
  );
}
