import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { Text } from './Text';

interface ReadoutProps {
  label: string;
  value: string;
  size?: 'display' | 'title' | 'heading';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Readout({
  label,
  value,
  size = 'heading',
  color,
  align,
  style,
  testID,
}: ReadoutProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="label" color="muted" align={align}>
        {label}
      </Text>
      <Text
        variant={size}
        color={color}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID={testID}
      >
        {value}
      </Text>
    </View>
  );
}
