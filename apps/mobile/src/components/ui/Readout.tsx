import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { space } from '../../contexts/theme/tokens';
import { Text } from './Text';

/** About what one character takes at display size. */
const DISPLAY_CHARACTER_WIDTH = 30;
/** The margins of the screen and of the panel. */
const DISPLAY_MARGINS = 4 * space.lg;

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
  // Browsers ignore `adjustsFontSizeToFit`, and would cut an amount short.
  const fitsDisplay =
    value.length * DISPLAY_CHARACTER_WIDTH <= useWindowDimensions().width - DISPLAY_MARGINS;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="label" color="muted" align={align}>
        {label}
      </Text>
      <Text
        variant={size === 'display' && !fitsDisplay ? 'title' : size}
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
